/** `npm run seed`: adds a test login with sample diaries to the running development API. */
import { createApiAccount } from '../seed/apiAccount.mjs';
import { sampleDiaries } from '../seed/sampleDiaries.mjs';

const API_URL = `http://127.0.0.1:${process.env.PORT ?? 8000}`;
const TEST_LOGIN = { email: 'sample@example.com', password: 'sample diary' };

try {
  const account = await createApiAccount(API_URL, TEST_LOGIN);
  for (const diary of sampleDiaries) await account.addDiary(diary);
} catch (error) {
  console.error(
    `Seeding ${API_URL} failed. It needs \`npm run dev\`, and runs once. (${error.message})`,
  );
  process.exit(1);
}
console.log(`Test login: ${TEST_LOGIN.email}, password "${TEST_LOGIN.password}"`);
