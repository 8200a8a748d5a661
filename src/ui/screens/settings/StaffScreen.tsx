import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ROLES, type Staff } from '../../../domain/staff';
import { SaveFooter } from '../../components/SaveFooter';
import { useAction } from '../../hooks/useAction';
import { useApp } from '../../hooks/useApp';
import { useStaff } from '../../hooks/useClinic';
import type { ScreenProps } from '../../navigation/routes';
import { Badge } from '../../primitives/Badge';
import { Button } from '../../primitives/Button';
import { ChoiceChips } from '../../primitives/Chips';
import { ListCard } from '../../primitives/ListCard';
import { Screen } from '../../primitives/Screen';
import { Sheet } from '../../primitives/Sheet';
import { Toggle } from '../../primitives/Toggle';
import { User, UserPlus, UserX } from '../../theme/icons';

export function StaffScreen({ navigation }: ScreenProps<'Staff'>): ReactNode {
  const { t } = useTranslation();
  const staff = [...useStaff()].sort(
    (a, b) => Number(b.active) - Number(a.active) || a.name.localeCompare(b.name),
  );
  const [chosen, setChosen] = useState<Staff | null>(null);
  return (
    <Screen
      footer={
        <Button
          icon={UserPlus}
          label={t('invite.title')}
          onPress={() => navigation.navigate('Invite')}
        />
      }
    >
      {staff.map((member) => (
        <ListCard
          key={member.id}
          icon={member.active ? User : UserX}
          tone={member.active ? 'accent' : 'neutral'}
          title={member.name}
          detail={member.email}
          marks={
            <>
              <Badge
                tone={member.role === 'admin' ? 'accent' : 'neutral'}
                label={t(`role.${member.role}`)}
              />
              {!member.active && <Badge tone="error" label={t('staff.disabled')} />}
            </>
          }
          onPress={() => setChosen(member)}
        />
      ))}
      {chosen && <StaffSheet member={chosen} onClose={() => setChosen(null)} />}
    </Screen>
  );
}

function StaffSheet({ member, onClose }: { member: Staff; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { server } = useApp();
  const [role, setRole] = useState(member.role);
  const [disabled, setDisabled] = useState(!member.active);
  const save = useAction(() =>
    server.call('updateStaff', { staffId: member.id, role, active: !disabled }).then(onClose),
  );
  return (
    <Sheet title={member.name} onClose={onClose}>
      <ChoiceChips
        label={t('staff.role')}
        options={ROLES}
        labelOf={(option) => t(`role.${option}`)}
        value={role}
        onChange={setRole}
      />
      <ListCard
        icon={UserX}
        tone={disabled ? 'error' : 'neutral'}
        title={t('staff.disable')}
        detail={t('staff.disableText')}
        end={<Toggle label={t('staff.disable')} value={disabled} onChange={setDisabled} />}
      />
      <SaveFooter action={save} />
    </Sheet>
  );
}
