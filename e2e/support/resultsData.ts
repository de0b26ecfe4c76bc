import {execFileSync} from 'node:child_process';
import {formatInTimeZone} from 'date-fns-tz';
import {PROJECT_DIRECTORY} from './environment';
import type {TestBusiness} from './TestBusiness';

interface AdSpend {
  campaign: string;
  adId: string;
  spend: number;
}

/** Runs `flask import-ad-spend` with one row for today. */
export function importAdSpend(
  {businessId, timezone}: TestBusiness,
  {campaign, adId, spend}: AdSpend,
): void {
  const today = formatInTimeZone(Date.now(), timezone, 'yyyy-MM-dd');
  execFileSync(
    'poetry',
    ['-C', 'server', 'run', 'flask', 'import-ad-spend', businessId, '-'],
    {
      cwd: PROJECT_DIRECTORY,
      env: {
        ...process.env,
        DEV_PROFILE: 'e2e',
        FLASK_APP: 'dev.app:create_development_app',
      },
      input: `Campaign name,Ad ID,Day,Amount spent (BRL)\n${campaign},${adId},${today},${spend}`,
    },
  );
}

export async function receiveLeads(
  business: TestBusiness,
  leadCount: number,
  adId?: string,
): Promise<void> {
  for (let index = 0; index < leadCount; index++) {
    await business.receiveWhatsAppMessage({
      name: `Lead ${index + 1}`,
      phone: `+551195550010${index}`,
      text: 'Hello',
      fields: adId ? {referral: {source_type: 'ad', source_id: adId}} : {},
    });
  }
}
