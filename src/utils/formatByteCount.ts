/** Returns, for example, "980 MB" or "1.2 GB", in the decimal units of the system's settings. */
export function formatByteCount(byteCount: number): string {
  const kilobytes = Math.ceil(byteCount / 1e3);
  if (kilobytes < 1000) return `${kilobytes} KB`;
  const megabytes = Math.round(byteCount / 1e6);
  if (megabytes < 1000) return `${megabytes} MB`;
  return `${(byteCount / 1e9).toLocaleString(undefined, { maximumFractionDigits: 1 })} GB`;
}
