export function describeCountdown(daysToExam: number): string {
  if (daysToExam === 0) return 'Checkride today';
  return daysToExam === 1 ? 'Checkride tomorrow' : `Checkride in ${daysToExam} days`;
}
