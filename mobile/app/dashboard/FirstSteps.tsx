import { t } from '@dairy/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button, Column, Heading, ListRow, Notice } from '@/components';
import { useFirstSteps } from '@/src/hooks/useFirstSteps';

/** What a new business does first, until it has done all three. */
export function FirstSteps(): ReactNode {
  const navigation = useNavigation();
  const done = useFirstSteps();
  if (done.suppliers && done.rate && done.entry) return null;
  if (!done.isKnown) return <Notice icon="cloud-download-outline" text={t('Fetching your records…')} />;

  const steps = [
    { title: t('Add your first supplier'), isDone: done.suppliers, screen: 'SupplierForm' },
    { title: t('Set a milk rate'), isDone: done.rate, screen: 'RateCardForm' },
    { title: t('Record the first milk'), isDone: done.entry, screen: 'EntryForm' },
  ] as const;
  return (
    <Column gap={0} testID="first-steps">
      <Heading title={t('Get started')} trailing={`${steps.filter(({ isDone }) => isDone).length}/${steps.length}`} />
      {steps.map(({ title, isDone, screen }) => (
        <ListRow
          key={screen}
          avatar={{ icon: isDone ? 'check' : STEP_ICONS[screen] }}
          title={title}
          value={isDone ? t('Done') : undefined}
          onPress={isDone ? undefined : () => navigation.navigate(screen)}
        />
      ))}
      <Button
        variant="link"
        label={t('Import suppliers from a list')}
        onPress={() => navigation.navigate('ImportSuppliers')}
      />
    </Column>
  );
}

const STEP_ICONS = { SupplierForm: 'cow', RateCardForm: 'tag-outline', EntryForm: 'cup-water' } as const;
