import type { ReactNode } from 'react';
import { PdfScreen } from '../files/pdf-screen';
import { useContractsTranslation } from './translations';

export function ContractPdfScreen({ contractId }: { contractId: string }): ReactNode {
  const t = useContractsTranslation();
  return (
    <PdfScreen
      title={t('pdf.title')}
      path="/contracts/{id}/pdf"
      id={contractId}
      fileName={`contract-${contractId}.pdf`}
    />
  );
}
