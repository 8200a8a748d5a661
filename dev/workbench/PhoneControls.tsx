import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { useStore } from 'zustand';
import { ListCard } from '../../src/ui/primitives/ListCard';
import { RuledCard, RuledRow } from '../../src/ui/primitives/RuledCard';
import { Section } from '../../src/ui/primitives/Section';
import { Toggle } from '../../src/ui/primitives/Toggle';
import { CloudOff, Hospital } from '../../src/ui/theme/icons';
import { DEV_PORTS, LOOPBACK } from '../emulators/addresses';
import type { NetworkSwitch } from '../standIns/networkSwitch';
import type { StandInPushChannel } from '../standIns/pushChannel';

export function PhoneControls({
  network,
  push,
}: {
  network: NetworkSwitch;
  push: StandInPushChannel;
}): ReactNode {
  const { cut } = useStore(network);
  const { pushes } = useStore(push.tray);
  return (
    <>
      <Section title="Around the clinic's phone">
        <ListCard
          icon={CloudOff}
          title="Flight mode"
          end={
            <Toggle
              label="Flight mode"
              value={cut}
              onChange={(on) => network.setState({ cut: on })}
            />
          }
        />
        <ListCard
          icon={Hospital}
          title="Stand-in EHR"
          detail="See what it holds, or take it down"
          onPress={() => void Linking.openURL(`http://${LOOPBACK}:${DEV_PORTS.ehr}`)}
        />
      </Section>
      <Section title="Its notifications">
        <RuledCard>
          {pushes.map((one) => (
            <RuledRow
              key={one.id}
              title={one.title}
              detail={one.body}
              onPress={() => push.tap(one)}
            />
          ))}
          {pushes.length === 0 && (
            <RuledRow title="None yet" detail="Check-ins and notices arrive here." />
          )}
        </RuledCard>
      </Section>
    </>
  );
}
