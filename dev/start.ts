// `npm run dev`: the server with the demo shop, and one Metro for phones and the browser preview.
import {spawn} from 'node:child_process';
import {existsSync} from 'node:fs';
import {seedDemoShop} from './demo';
import {DEMO_ACCOUNTS} from './demo/accounts';
import {METRO_ARGUMENTS, getPreviewUrl} from './preview/addresses';
import {forkServer} from './serverProcess';

async function main(): Promise<void> {
  if (!existsSync('server/node_modules')) {
    console.error(
      "The server's packages are missing: run npm ci --prefix server",
    );
    process.exit(1);
  }
  // A server that cannot start has already printed why.
  const server = await forkServer('main.ts').catch(() => process.exit(1));
  const metro = spawn(process.execPath, METRO_ARGUMENTS, {stdio: 'inherit'});
  for (const child of [server.child, metro]) {
    process.once('exit', () => child.kill());
    child.once('exit', exitCode => process.exit(exitCode ?? 0));
  }
  process.once('SIGTERM', () => process.exit());

  await seedDemoShop(server.url);
  const logins = Object.entries(DEMO_ACCOUNTS).map(
    ([role, {login, password}]) => `  ${role}: ${login} / ${password}`,
  );
  console.log(
    [
      '',
      `Preview: ${getPreviewUrl(server.url)}`,
      `Server:  ${server.url}`,
      'Demo logins:',
      ...logins,
      '',
    ].join('\n'),
  );
}

main();
