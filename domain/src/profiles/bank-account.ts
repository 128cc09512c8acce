import type { Language } from '../text/language';
import type { AccountType, BankAccount } from './contract-details';

export const ACCOUNT_TYPE_NAMES: Record<Language, Record<AccountType, string>> = {
  ja: { ordinary: '普通', checking: '当座', savings: '貯蓄' },
  en: { ordinary: 'Ordinary', checking: 'Checking', savings: 'Savings' },
};

/** `みずほ銀行 渋谷支店 普通 1234567` */
export function formatBankAccount(account: BankAccount, language: Language): string {
  const typeName = ACCOUNT_TYPE_NAMES[language][account.accountType];
  return `${account.bankName} ${account.branch} ${typeName} ${account.accountNo}`;
}
