// Fails on a bare text or a faulty translation. With --update, it first gives each language's file exactly the keys in use.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { faultsIn } from './check';
import { scanProject } from './scan';

const FOLDER = 'mobile/src/language';

const { texts, bare } = scanProject();
const faults = bare.map((place) => `Bare text: ${place}`);
for (const name of readdirSync(FOLDER).filter((file) => file.endsWith('.json'))) {
  let translations: Record<string, string> = JSON.parse(readFileSync(join(FOLDER, name), 'utf8'));
  if (process.argv.includes('--update')) {
    translations = Object.fromEntries([...texts.keys()].sort().map((key) => [key, translations[key] ?? '']));
    writeFileSync(join(FOLDER, name), `${JSON.stringify(translations, null, 2)}\n`);
  }
  faults.push(...faultsIn(translations, texts).map((fault) => `${name}: ${fault}`));
}
console.log(faults.join('\n') || `All ${texts.size} texts are translated.`);
process.exitCode = faults.length > 0 ? 1 : 0;
