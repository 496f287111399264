import type { ReactNode } from 'react';

import { StackScreen } from '@/ui/layout/StackScreen';

import { navigateBack } from '../../common/navigateBack';
import { RideLoader } from '../../common/rides/RideLoader';
import { DiaryFields } from './DiaryFields';
import { DiaryFooter } from './DiaryFooter';

export function RideNotesScreen(): ReactNode {
  return (
    <RideLoader>
      {(ride) => (
        <StackScreen
          title="Ride notes"
          onBack={navigateBack}
          footer={<DiaryFooter rideId={ride.id} onDone={navigateBack} />}
        >
          <DiaryFields ride={ride} />
        </StackScreen>
      )}
    </RideLoader>
  );
}
