import { showDay } from '@dairy/domain';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { SettingsButton } from '@/app/more/settings/SettingsButton';
import { Choice, Page } from '@/components';
import { useToday, useWork } from '@/src/hooks/useSession';
import { HistoryView } from './HistoryView';
import { ReportView } from './report/ReportView';
import { TodayView } from './TodayView';

const VIEWS = { Today: TodayView, History: HistoryView, Report: ReportView };
type ViewName = keyof typeof VIEWS;
const VIEW_OPTIONS = (Object.keys(VIEWS) as ViewName[]).map((value) => ({ value, label: value }));

export function CollectionHome(): ReactNode {
  const navigation = useNavigation();
  const { business } = useWork();
  const today = useToday();
  const [view, setView] = useState<ViewName>('Today');
  const Shown = VIEWS[view];
  return (
    <Page
      title="Collection"
      subtitle={`${showDay(today)} · ${business.name}`}
      actions={<SettingsButton />}
      above={<Choice variant="tabs" label="View" options={VIEW_OPTIONS} value={view} onChange={setView} />}
      scroll={false}
      // On the report it would cover Share and the amounts.
      fab={view === 'Report' ? undefined : { label: 'Add collection', onPress: () => navigation.navigate('EntryForm') }}
    >
      <Shown />
    </Page>
  );
}
