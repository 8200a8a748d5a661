import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Problem } from '../../components/Problem';
import { SaveFooter } from '../../components/SaveFooter';
import { useAction } from '../../hooks/useAction';
import { useApp } from '../../hooks/useApp';
import { useFetched } from '../../hooks/useFetched';
import { useFormat } from '../../hooks/useFormat';
import { Button } from '../../primitives/Button';
import { ConfirmDialog } from '../../primitives/ConfirmDialog';
import { IconButton } from '../../primitives/IconButton';
import { ListCard } from '../../primitives/ListCard';
import { Message } from '../../primitives/Message';
import { Screen } from '../../primitives/Screen';
import { Spinner } from '../../primitives/Spinner';
import { KeyRound, Trash } from '../../theme/icons';

export function PasskeysScreen(): ReactNode {
  const { t } = useTranslation();
  const { server, passkeys, phone } = useApp();
  const format = useFormat();
  const list = useFetched(useCallback(() => server.call('listPasskeys', null), [server]));
  const [removingId, setRemovingId] = useState<string | null>(null);

  const add = useAction(async () => {
    const { challengeId, options } = await server.call('startPasskeyRegistration', null);
    const response = await passkeys.create(options);
    if (!response) return;
    await server.call('addPasskey', { challengeId, response, name: phone.name });
    list.refetch();
  });
  const remove = useAction((id: string) => server.call('removePasskey', { id }).then(list.refetch));

  return (
    <Screen footer={<SaveFooter action={add} label={t('passkeys.add')} />}>
      <Problem reason={list.problem ?? remove.problem} />
      {list.problem && <Button kind="outlined" label={t('common.retry')} onPress={list.refetch} />}
      {!list.value && !list.problem && <Spinner />}
      {list.value?.length === 0 && (
        <Message
          icon={KeyRound}
          tone="accent"
          title={t('passkeys.none')}
          text={t('passkeys.noneText')}
        />
      )}
      {list.value?.map(({ id, name, createdAt, lastUsedAt }) => (
        <ListCard
          key={id}
          icon={KeyRound}
          title={name}
          detail={t(lastUsedAt ? 'passkeys.used' : 'passkeys.added', {
            moment: format.moment(lastUsedAt ?? createdAt),
          })}
          end={
            <IconButton
              bare
              icon={Trash}
              tone="error"
              label={t('passkeys.remove', { name })}
              onPress={() => setRemovingId(id)}
            />
          }
        />
      ))}
      {removingId !== null && (
        <ConfirmDialog
          icon={Trash}
          title={t('passkeys.removeQuestion')}
          text={t('passkeys.removeText')}
          confirmLabel={t('common.remove')}
          onConfirm={() => remove.run(removingId)}
          onClose={() => setRemovingId(null)}
        />
      )}
    </Screen>
  );
}
