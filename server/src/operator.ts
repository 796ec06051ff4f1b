import { loadConfig } from './config.ts';
import { closeContext, createContext } from './context.ts';
import { runOperatorCommand } from './features/companies/operator/commands.ts';
import { ApiError } from './lib/errors.ts';

const context = createContext(loadConfig(process.env));
try {
  const records = await runOperatorCommand(context, process.argv.slice(2));
  console.log(JSON.stringify(records, null, 2));
} catch (error) {
  if (!(error instanceof ApiError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
} finally {
  await closeContext(context);
}
