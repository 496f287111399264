import type { ReactNode } from 'react';

import { ListCard } from '@/ui/layout/Card';
import { ListRow } from '@/ui/layout/ListRow';
import { Section } from '@/ui/layout/Section';
import { StackScreen } from '@/ui/layout/StackScreen';

import { useServices } from '../common/AppEnvironment';
import { navigateBack } from '../common/navigateBack';
import { PageIntroduction } from '../common/PageIntroduction';

export function AboutScreen(): ReactNode {
  const { appInfo } = useServices().context;
  return (
    <StackScreen title="About" onBack={navigateBack}>
      <PageIntroduction
        illustration="rides"
        title="Horse Riding Log"
        message={`Version ${appInfo.getVersion()}`}
      />
      <Section label="Credits">
        <ListCard>
          <ListRow
            title="Typical weather"
            subtitle="Averages for 1961–1990 from CRU CL 2.0, Climatic Research Unit, University of East Anglia (New, Lister, Hulme and Makin, 2002), by way of GSODRdata. Open Database License."
          />
          <ListRow title="Typefaces" subtitle="Fraunces and Inter. SIL Open Font License 1.1." />
          <ListRow title="Icons" subtitle="Lucide. ISC License." />
          <ListRow
            title="Horse icons"
            subtitle="Material Design Icons, by Pictogrammers. Apache License 2.0."
          />
        </ListCard>
      </Section>
    </StackScreen>
  );
}
