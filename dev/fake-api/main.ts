import { FIXTURE_PASSWORD } from './fixtures/builders';
import { startFakeApi } from './start-fake-api';

async function main() {
  const api = await startFakeApi({
    port: Number(process.env.PORT ?? 4000),
    // A phone reaches this process over the local network.
    host: '0.0.0.0',
    onEmailCode: ({ email, emailCode }) => console.log(`Code for ${email}: ${emailCode}`),
  });
  console.log(`Fake API: ${api.baseUrl}`);
  console.log(`Logins (password ${FIXTURE_PASSWORD}):`);
  for (const { email } of api.state.users) console.log(`  ${email}`);
}

void main();
