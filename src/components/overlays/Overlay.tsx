import { type PropsWithChildren, useEffect } from "react";
import { KeyboardAvoidingView, Linking, Modal, Pressable } from "react-native";

interface OverlayProps extends PropsWithChildren {
  label: string;
  onClose(): void;
  /** Where the content sits. */
  className: string;
}

/** Dims the screen. A tap outside, Escape or Android's back closes it. */
export function Overlay({ label, onClose, className, children }: OverlayProps) {
  // A deep link navigates underneath the modal, and iOS cannot present a second modal over it.
  useEffect(() => {
    const subscription = Linking.addEventListener("url", onClose);
    return () => subscription.remove();
  }, [onClose]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={label}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" className={`flex-1 items-center ${className}`}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          className="absolute inset-0 bg-night/60"
        />
        {children}
      </KeyboardAvoidingView>
    </Modal>
  );
}
