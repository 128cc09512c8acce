import { registerTranslations, type EnglishTranslation } from '../../core/i18n/i18n';

const ja = {
  savePdf: 'PDFを保存',
  viewerFailed: 'この端末ではPDFを表示できませんでした。保存して、ほかのアプリで開いてください。',
  preparing: { title: 'PDFを作成しています', body: '完成すると、自動で表示されます。' },
} as const;

const en: EnglishTranslation<typeof ja> = {
  savePdf: 'Save the PDF',
  viewerFailed: 'This device couldn’t show the PDF. Save it and open it in another app.',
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
