import { succeeds } from './run.js';

// The checks of one stage run side by side. Tests have time limits, so they never get more workers than there are cores.
const STAGES = [
  ['format:check', 'lint', 'types'],
  // With all the cores, Jest's workers would compile the same files, and Vitest's would wait for its few long tests.
  ['test:unit -- --maxWorkers=50%', 'test:screens -- --maxWorkers=50%'],
  ['test:browser'],
];

async function check(script) {
  const start = Date.now();
  const passed = await succeeds(`npm run -s ${script}`);
  if (!passed) process.exitCode = 1;
  return `${script.split(' ')[0]} ${passed ? 'passed' : 'FAILED'} in ${Math.round((Date.now() - start) / 1000)} s`;
}

const results = [];
for (const stage of STAGES) results.push(...(await Promise.all(stage.map(check))));
console.log(results.join('\n'));
