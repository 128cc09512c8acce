import { router } from 'expo-router';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Landmark from 'lucide-react-native/icons/landmark';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactNode } from 'react';
import { CardList } from '../../ui/layout/card';
import { ListRow } from '../../ui/layout/list-row';
import { RosterRow } from '../roster/roster-row';
import { useStatementsTranslation } from '../statements/translations';
import { useUsageTranslation } from '../usage/translations';
import { InvoicesRow } from './invoices-row';
import { useIssuingTranslation } from './issuing-translations';

/** The month-end part of the Salon tab. */
export function BillingMenu(): ReactNode {
  const tIssuing = useIssuingTranslation();
  const tStatements = useStatementsTranslation();
  const tUsage = useUsageTranslation();
  return (
    <CardList>
      <ListRow
        icon={ReceiptText}
        label={tStatements('title')}
        onPress={() => router.push('/statements')}
      />
      <InvoicesRow />
      <ListRow
        icon={ChartColumn}
        label={tUsage('title')}
        onPress={() => router.push('/salon/usage')}
      />
      <RosterRow />
      <ListRow
        icon={Landmark}
        label={tIssuing('details.title')}
        onPress={() => router.push('/salon/billing')}
      />
    </CardList>
  );
}
