import { Redirect, useLocalSearchParams } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { useLegal } from '@/entities/legal';
import type { Schemas } from '@/shared/api/schemas';
import { AppText } from '@/shared/components/app-text';
import { QueryFallback } from '@/shared/components/query-fallback';
import { ScrollScreen } from '@/shared/components/scroll-screen';
import { TextSkeleton } from '@/shared/components/text-skeleton';
import { spacing } from '@/shared/design/tokens';
import { ContactSection } from '../components/contact-section';

export function LegalDocumentScreen() {
  const { document } = useLocalSearchParams<{ document: string }>();
  const legalQuery = useLegal();
  const legal = legalQuery.data;

  if (document !== 'rules' && document !== 'privacy') return <Redirect href="/legal" />;
  return (
    <ScrollScreen>
      {legal ? (
        <>
          <DocumentText {...legal[document]} />
          <ContactSection legal={legal} />
        </>
      ) : (
        <QueryFallback query={legalQuery} skeleton={<TextSkeleton sectionCount={4} />} />
      )}
    </ScrollScreen>
  );
}

function DocumentText({ title, sections }: Schemas['LegalDocument']) {
  return (
    <View style={styles.document}>
      <AppText isHeader variant="display">
        {title}
      </AppText>
      {sections.map(({ heading, body }) => (
        <View key={heading} style={styles.section}>
          <AppText isHeader variant="heading">
            {heading}
          </AppText>
          <AppText selectable color="textSecondary">
            {body}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  document: { gap: spacing.xl, paddingBottom: spacing.lg },
  section: { gap: spacing.xs },
});
