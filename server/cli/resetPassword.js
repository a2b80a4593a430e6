import { issueResetCode, RESET_CODE_HOURS } from '../auth/resetCodes.js';
import { openExistingDatabase } from '../backup/dataFolder.js';

export default async (settings, email) => {
  const db = await openExistingDatabase(settings);
  try {
    const code = await issueResetCode(db, email, Date.now());
    console.log(`Reset code for ${email}: ${code}`);
    console.log(`It works once, within ${RESET_CODE_HOURS} hours, from the sign-in screen.`);
  } catch (error) {
    throw error.code === 'not_found' ? new Error(`No account has the address ${email}.`) : error;
  } finally {
    await db.destroy();
  }
};
