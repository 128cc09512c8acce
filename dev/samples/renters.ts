import { SignatureInput } from '@stylist/domain/contracts/schema';
import { ProfileInput } from '@stylist/domain/profiles/schema';
import type { Deps } from '@stylist/server/core/deps';
import { applyToSalons } from '@stylist/server/features/applications/apply-to-salons';
import { offerContract } from '@stylist/server/features/contracts/offer-contract';
import { signContract } from '@stylist/server/features/contracts/sign-contract';
import { saveProfile } from '@stylist/server/features/profiles/save-profile';
import { runAsUser, signUpSampleUser } from './accounts';

const PROFILE = ProfileInput.assert({
  name: '見本 太郎',
  nameKana: 'ミホン タロウ',
  birthDate: '1991-09-12',
  licenceNo: '000001',
  yearsExperience: 12,
  specialties: ['cut', 'color'],
  history: [{ place: '見本美容室', role: 'トップスタイリスト', from: '2012-04-01' }],
  intro: '骨格に合わせたカットと、透明感のあるカラーが得意です。',
});

const SIGNATURE = SignatureInput.assert({
  agreed: true,
  signedName: PROFILE.name,
  details: {
    legalName: PROFILE.name,
    address: '東京都世田谷区見本町0-0-0',
    bankName: '見本銀行',
    branch: '見本支店',
    accountType: 'ordinary',
    accountNo: '0000000',
    invoiceNo: null,
  },
});

/** Creates a hairdresser who has a signed contract with the salon. Returns the user's id. */
export async function createSampleRenter(
  deps: Deps,
  key: string,
  { salonId, ownerId }: { salonId: string; ownerId: string },
): Promise<string> {
  const renterId = await signUpSampleUser(deps, 'hairdresser', key);
  await runAsUser(deps, renterId, 'hairdresser', async (renter) => {
    await saveProfile(deps, renter, PROFILE);
    const [result] = await applyToSalons(deps, renter, { salonIds: [salonId] });
    const applicationId = result?.applicationId;
    if (!applicationId) throw new Error(`No application was created for salonId ${salonId}`);

    const offer = await runAsUser(deps, ownerId, 'salon', (owner) =>
      offerContract(deps, owner, applicationId, {}),
    );
    await signContract(deps, renter, offer.id, SIGNATURE);
  });
  return renterId;
}
