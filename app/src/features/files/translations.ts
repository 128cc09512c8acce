import { registerTranslations, type EnglishTranslation } from '../../core/i18n/i18n';

const ja = {
  savePdf: 'PDFを保存',
  preparing: { title: 'PDFを作成しています', body: '完成すると、自動で表示されます。' },
} as const;

const en: EnglishTranslation<typeof ja> = {
  savePdf: 'Save the PDF',
  preparing: {
    title: 'The PDF is being prepared',
    body: 'It will open here as soon as it’s ready.',
  },
};

declare module 'i18next' {
  interface ResourceNamespaceMap {
    files: typeof ja;
  }
}

export const useFilesTranslation = registerTranslations('files', { ja, en });
