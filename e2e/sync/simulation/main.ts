import './seededCrypto';
import { Command, InvalidArgumentError } from 'commander';
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { Dairy } from '../support/server';
import type { Counts } from './events';
import { addCounts, simulate } from './simulate';

/** Each worker is replaced after this many seeds, which keeps its memory small. */
const SEEDS_A_WORKER = 500;

function count(text: string) {
  if (!/^[1-9]\d*$/.test(text)) throw new InvalidArgumentError('Give a whole number from 1 up.');
  return Number(text);
}

const { from, seeds, workers } = new Command('simulate')
  .description('Runs three phones against the real server, through seeded faults.')
  .option('--seeds <count>', 'how many seeds to run', count, 200)
  .option('--from <seed>', 'the first seed', count, 1)
  .option('--workers <count>', 'how many processes to run them in', count, availableParallelism())
  .parse()
  .opts();

async function work() {
  const dairy = await Dairy.open();
  for (let seed = from; seed < from + seeds; seed++) {
    const outcome = await simulate(dairy, seed).then(
      (counts) => ({ counts }),
      ({ message }) => ({ failure: message }),
    );
    await new Promise((sent) => process.send!(outcome, sent));
  }
  await dairy.close();
}

async function lead() {
  const started = Date.now();
  const seconds = () => Math.round((Date.now() - started) / 1000);
  const share = Math.min(SEEDS_A_WORKER, Math.ceil(seeds / workers));
  // Nearly all that a seed allocates dies young, so a larger nursery makes it quicker.
  const execArgv = [...process.execArgv, '--max-semi-space-size=64'];
  const sum: Counts = {};
  let [next, passed, failed] = [from, 0, 0];

  const hear = ({ counts, failure }: { counts?: Counts; failure?: string }) => {
    if (counts) addCounts(sum, counts);
    if (counts) passed++;
    else console.error(`\n${++failed}. ${failure}`);
    const progress = `${passed + failed} of ${seeds} seeds, ${failed} failed, ${seconds()} s`;
    if (process.stderr.isTTY) process.stderr.write(`\r${progress}`);
    else if ((passed + failed) % 500 === 0) console.error(progress);
  };
  const keepBusy = async () => {
    while (next < from + seeds) {
      const size = Math.min(share, from + seeds - next);
      const worker = fork(process.argv[1]!, ['--from', String(next), '--seeds', String(size)], { execArgv });
      next += size;
      await once(worker.on('message', hear), 'close');
    }
  };
  await Promise.all(Array.from({ length: workers }, keepBusy));

  console.log();
  console.table(Object.fromEntries(Object.entries(sum).sort()));
  console.log(`${passed} of ${seeds} seeds passed in ${seconds()} s.`);
  process.exitCode = passed === seeds ? 0 : 1;
}

void (process.send ? work() : lead());
