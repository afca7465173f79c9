declare module '*.jpg' {
  /** Metro's id of the bundled asset. */
  const moduleId: number;
  export default moduleId;
}
