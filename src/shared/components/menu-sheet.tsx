import { useTranslation } from 'react-i18next';

import { Button } from './button';
import { ListGroup } from './list-group';
import { ListRow, type ListRowProps } from './list-row';
import { Sheet, type SheetProps } from './sheet';
import { SheetHeading } from './sheet-heading';

export type MenuAction = ListRowProps;

type MenuSheetProps = Omit<SheetProps, 'children'> & {
  title?: string;
  actions: readonly MenuAction[];
};

/** Pressing a row calls `onClose` and then the action, which may open another sheet. */
export function MenuSheet({ title, actions, ...sheetProps }: MenuSheetProps) {
  const { t } = useTranslation();

  function runAction(action: MenuAction) {
    sheetProps.onClose();
    action.onPress();
  }

  return (
    <Sheet {...sheetProps}>
      {!!title && <SheetHeading title={title} />}
      <ListGroup>
        {actions.map((action) => (
          <ListRow key={action.label} {...action} onPress={() => runAction(action)} />
        ))}
      </ListGroup>
      <Button variant="plain" label={t('common.cancel')} onPress={sheetProps.onClose} />
    </Sheet>
  );
}
