const UNITS = ['KB', 'MB', 'GB'];

/** A size in the decimal units of a phone's storage settings: `640 KB`, `8.2 MB`, `12 GB`. */
export function formatBytes(bytes: number): string {
  let size = bytes;
  for (const unit of UNITS) {
    size /= 1000;
    if (size < 999.5) return `${rounded(size)} ${unit}`;
  }
  return `${rounded(size / 1000)} TB`;
}

const rounded = (size: number): number => Number(size.toFixed(size < 10 ? 1 : 0));
