import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Problem } from '../../components/Problem';
import { useAction } from '../../hooks/useAction';
import { useApp } from '../../hooks/useApp';
import { useInstitution } from '../../hooks/useClinic';
import { ListCard } from '../../primitives/ListCard';
import { Sheet } from '../../primitives/Sheet';
import { Printer, Share2 } from '../../theme/icons';
import { posterHtml } from './posterHtml';

export function PosterSheet({ token, onClose }: { token: string; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { sharing } = useApp();
  const institution = useInstitution();
  const send = useAction(async (way: 'print' | 'share') => {
    const html = await posterHtml(institution, token, t);
    await (way === 'print' ? sharing.print(html) : sharing.sharePdf(html, t('poster.title')));
    onClose();
  });
  return (
    <Sheet title={t('poster.title')} onClose={onClose}>
      <ListCard
        icon={Printer}
        title={t('poster.print')}
        detail={t('poster.printText')}
        onPress={() => send.run('print')}
      />
      <ListCard
        icon={Share2}
        title={t('poster.share')}
        detail={t('poster.shareText')}
        onPress={() => send.run('share')}
      />
      <Problem reason={send.problem} />
    </Sheet>
  );
}
