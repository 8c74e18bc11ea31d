import { readFile } from 'node:fs/promises';

import { z } from 'zod';

import { findUngroundedNames } from '../src/grounding/findUngroundedNames';

const casesSchema = z.array(
  z.object({
    id: z.union([z.string(), z.number()]),
    language: z.string(),
    inputText: z.string(),
    summary: z.string(),
    declaredNames: z.array(z.string()).default([]),
  }),
);

async function checkGrounding(filePath: string | undefined): Promise<void> {
  if (!filePath) throw new Error('Usage: npm run --silent check:grounding -- FILE');
  const cases = casesSchema.safeParse(JSON.parse(await readFile(filePath, 'utf8')));
  if (!cases.success) throw new Error(`${filePath}:\n${z.prettifyError(cases.error)}`);

  const results = await Promise.all(
    cases.data.map(async ({ id, ...groundingCase }) => ({
      id,
      ungroundedNames: await findUngroundedNames(groundingCase),
    })),
  );
  console.log(JSON.stringify(results, null, 2));
}

checkGrounding(process.argv[2]).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
