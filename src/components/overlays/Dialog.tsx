import { createContext, type PropsWithChildren, useCallback, useContext, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import { Button, Text } from "../ui";
import { Overlay } from "./Overlay";

interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

type Confirm = (question: Question) => Promise<boolean>;

const ConfirmContext = createContext<Confirm>(() =>
  Promise.reject(new Error("No DialogHost above.")),
);

/** Asks a yes-or-no question in the app's one dialog. */
export const useConfirm = () => useContext(ConfirmContext);

export function DialogHost({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const [open, setOpen] = useState<Question & { resolve(isConfirmed: boolean): void }>();
  const confirm = useCallback<Confirm>(
    (question) => new Promise((resolve) => setOpen({ ...question, resolve })),
    [],
  );

  function answer(isConfirmed: boolean) {
    setOpen(undefined);
    open?.resolve(isConfirmed);
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      {open && (
        <Overlay label={open.title} onClose={() => answer(false)} className="justify-center px-6">
          <ScrollView
            className="my-12 w-full max-w-sm grow-0 rounded-card bg-card"
            contentContainerClassName="gap-2 p-6 pb-3"
          >
            <Text role="heading" variant="title">
              {open.title}
            </Text>
            <Text color="muted" className="pb-3">
              {open.message}
            </Text>
            <Button
              label={open.confirmLabel}
              variant={open.isDestructive ? "danger" : "primary"}
              onPress={() => answer(true)}
            />
            <Button
              label={open.cancelLabel ?? t("common.cancel")}
              variant="plain"
              onPress={() => answer(false)}
            />
          </ScrollView>
        </Overlay>
      )}
    </ConfirmContext>
  );
}
