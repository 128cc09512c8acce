export const PASSWORD = 'sample passphrase 42';

export const SAMPLE_PROFILE = {
  name: '見本 花子',
  nameKana: 'ミホン ハナコ',
  birthDate: '1994-04-01',
  licenceNo: '123456',
  yearsExperience: 8,
  specialties: ['cut', 'color'],
  history: [
    { place: 'サンプル美容室', role: 'スタイリスト', from: '2016-04-01', to: '2024-03-01' },
  ],
  intro: 'ショートカットが得意です。',
};

export const SAMPLE_CONTRACT_DETAILS = {
  legalName: '見本 花子',
  address: '東京都渋谷区見本町1-2-3',
  bankName: 'みずほ銀行',
  branch: '渋谷支店',
  accountType: 'ordinary',
  accountNo: '7654321',
  invoiceNo: null,
};

export function buildDailyHours(open: string, close: string) {
  return [0, 1, 2, 3, 4, 5, 6].map((weekday) => ({ weekday, open, close }));
}

export const SAMPLE_SALON = {
  name: 'サンプルサロン 表参道',
  prefecture: '東京都',
  city: '渋谷区',
  addressText: '見本町4-5-6',
  hours: buildDailyHours('09:00', '21:00'),
  pricePerSlotYen: 500,
  rules: '使用後は清掃をお願いします。',
  contractTerms: '第1条 乙は甲の席を予約して利用できる。',
  cancelCutoffHours: 24,
};
