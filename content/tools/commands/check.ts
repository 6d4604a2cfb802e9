import { checkCompleteness, checkContent } from '../checks/checkContent';
import { isPassing, type Measurement } from '../checks/measurement';
import { compilePack } from '../compile/compilePack';
import { CONTENT_DIRECTORY } from '../paths';
import { loadSources } from '../sources/loadSources';
import { runCommand } from './runCommand';

function formatMeasurement(measurement: Measurement): string {
  const [min, max] = measurement.expectedRange;
  const status = isPassing(measurement) ? 'ok  ' : 'FAIL';
  const expected = min === max ? min : `${min} to ${max}`;
  return `  ${status} ${measurement.name}: ${Number(measurement.value.toFixed(1))} (expected ${expected})`;
}

function checkSources(): void {
  const pathPrefixes = process.argv.slice(2);
  const sources = loadSources(CONTENT_DIRECTORY, pathPrefixes);
  compilePack(sources);

  const groups = checkContent(sources);
  if (pathPrefixes.length === 0) {
    groups.push(checkCompleteness(sources));
  }
  for (const group of groups) {
    console.log([group.title, ...group.measurements.map(formatMeasurement)].join('\n'));
  }

  const measurements = groups.flatMap(group => group.measurements);
  const passedCount = measurements.filter(isPassing).length;
  console.log(`content: ${passedCount} passed, ${measurements.length - passedCount} failed`);
  process.exitCode = passedCount === measurements.length ? 0 : 1;
}

runCommand(checkSources);
