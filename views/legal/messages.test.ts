import {readFileSync} from 'node:fs';
import {privacyPolicySections} from './messages';

test.each(privacyPolicySections)(
  'PRIVACY-POLICY.md has the section "$heading" as the app shows it',
  ({heading, text}) => {
    expect(readFileSync('PRIVACY-POLICY.md', 'utf8')).toContain(
      `## ${heading}\n\n${text}\n`,
    );
  },
);
