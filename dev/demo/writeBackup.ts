import { copyFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { createBackup } from '@/lib/actions/archive';
import { success } from '@/lib/basics/result';
import { counted } from '@/lib/basics/text';
import { stampOf } from '@/lib/basics/time';
import { LIMITS } from '@/lib/diary/limits';
import { inTempFolder, orThrow } from '../nodeServices';
import { demoDiary } from './demoDiary';

const USAGE = 'Usage: npm run demo -- [--records 500] [--out spendroll-demo.zip]';

async function writeDemoBackup(): Promise<void> {
  const { values } = parseArgs({
    options: {
      records: { type: 'string', default: '500' },
      out: { type: 'string', default: 'spendroll-demo.zip' },
    },
  });
  const records = Number(values.records);
  if (!/^\d+$/.test(values.records) || records > LIMITS.records) {
    throw new Error(`--records must be a whole number from 0 to ${LIMITS.records}`);
  }
  // npm runs a script in the project's root, and says in INIT_CWD where it was called.
  const out = resolve(process.env.INIT_CWD ?? '.', values.out);
  const { diary, files } = await demoDiary({ records, now: stampOf(new Date()), oneOffs: 0 });

  await inTempFolder(async (services, root) => {
    for (const [path, bytes] of files) await services.device.disk.write(path, [bytes]);
    orThrow(await services.store.change(() => success(diary)));
    copyFileSync(join(root, orThrow(await createBackup(services)).path), out);
  });
  console.log(
    `Wrote ${counted(records, 'record')} to ${out}\nOpen it with Settings > Restore from backup file.`,
  );
}

writeDemoBackup().catch((fault: Error) => {
  console.error(`${fault.message}\n${USAGE}`);
  process.exitCode = 1;
});
