export function ProgressReportScreen(): null {
  return null;
}
