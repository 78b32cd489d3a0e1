import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, Pressable } from "react-native";
import { Sheet } from "../overlays/Sheet";
import { fieldBox, FieldFrame, type FieldFrameProps, Icon, Text } from "../ui";

interface SheetFieldProps extends FieldFrameProps {
  /** The current choice in words, if there is one. */
  shown: string | undefined;
  children(close: () => void): ReactNode;
}

/** A field whose value is chosen in a sheet. */
export function SheetField({ shown, children, ...frame }: SheetFieldProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const close = () => setIsOpen(false);
  const text = shown || t("common.choose");

  function open() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <FieldFrame {...frame}>
      <Pressable
        role="button"
        aria-label={`${frame.label}, ${text}`}
        onPress={open}
        className={`flex-row items-center gap-2 py-2 active:opacity-70 ${fieldBox(frame.error)}`}
      >
        <Text color={shown ? "ink" : "muted"} className="flex-1">
          {text}
        </Text>
        <Icon name="chevron-down" size={18} color="muted" />
      </Pressable>
      {isOpen && (
        <Sheet isTall title={frame.label} onClose={close}>
          {children(close)}
        </Sheet>
      )}
    </FieldFrame>
  );
}
