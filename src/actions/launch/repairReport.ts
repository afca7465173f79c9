import { REPAIR_DIRECTORY, REPAIR_REPORT_PATH } from '@/domain/journal/repairPaths';
import { type RepairReport, repairReportSchema } from '@/domain/journal/repairReport';
import { STRIP_UNKNOWN_KEYS } from '@/utils/schemas';

import type { AppContext } from '../context';

export function writeRepairReport({ services }: AppContext, report: RepairReport): Promise<void> {
  const bytes = new TextEncoder().encode(JSON.stringify(report));
  return services.files.writeBytes(REPAIR_REPORT_PATH, bytes);
}

export async function loadRepairState({ services, stores }: AppContext): Promise<void> {
  const paths = await services.files.listFiles(REPAIR_DIRECTORY);
  stores.launch.getState().setHasDamagedDatabase(paths.some((path) => path.endsWith('.db')));
  if (!paths.includes(REPAIR_REPORT_PATH)) return;
  const json = new TextDecoder().decode(await services.files.readBytes(REPAIR_REPORT_PATH));
  const report = repairReportSchema.parse(JSON.parse(json), STRIP_UNKNOWN_KEYS);
  stores.launch.getState().setRepairReport(report);
}

export async function dismissRepairReport({ services, stores }: AppContext): Promise<void> {
  await services.files.deleteFile(REPAIR_REPORT_PATH);
  stores.launch.getState().setRepairReport(null);
}
