import { readFileSync } from 'node:fs';

import { expect, it } from 'vitest';

const KOTLIN_DIRECTORY = 'modules/sms/android/src/main/java/app/cardexpensetracker/sms';

function extractMatch(path, pattern) {
  return pattern.exec(readFileSync(path, 'utf8'))[1];
}

it('parses senders with the same pattern in Kotlin and TypeScript', () => {
  expect(extractMatch(`${KOTLIN_DIRECTORY}/SenderAllowlist.kt`, /Regex\("""(.+)"""\)/)).toBe(
    extractMatch('src/features/sms/rules/senders.ts', /const SENDER = \/(.+)\/;/),
  );
});

it('names the headless task the same in Kotlin and TypeScript', () => {
  expect(extractMatch(`${KOTLIN_DIRECTORY}/SmsTaskService.kt`, /SMS_TASK_NAME = "(.+)"/)).toBe(
    extractMatch('modules/sms/index.ts', /SMS_TASK_NAME = '(.+)'/),
  );
});

it('accepts the SMS broadcast only from the system', () => {
  const manifestPath = 'modules/sms/android/src/main/AndroidManifest.xml';

  expect(extractMatch(manifestPath, /<receiver[^>]+android:permission="(.+?)"/)).toBe(
    'android.permission.BROADCAST_SMS',
  );
});
