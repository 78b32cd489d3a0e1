import { getStringAsync } from "expo-clipboard";
import { useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";
import type { ImportPreview } from "../../../domain/imports/socialImport";
import { Refusal } from "../../../domain/refusal";
import { previewPost } from "../../api/imports";
import { useDestination } from "../account/useDestination";
import { useAction } from "../useAction";

/** The link field and the post that it leads to. A shared text is previewed straight away. */
export function usePostPreview(shared: string) {
  const { t } = useTranslation();
  const destination = useDestination();
  const [text, setText] = useState(shared);
  const [post, setPost] = useState<ImportPreview>();

  const { run, isBusy, failure, reset } = useAction(async (pasted: string) => {
    setPost(undefined);
    if (!pasted.trim()) throw new Refusal("invalid-input", t("imports.linkMissing"));
    setPost(await previewPost(pasted, destination));
  });

  const previewShared = useEffectEvent(() => shared && run(shared));
  useEffect(() => void previewShared(), []);

  function edit(typed: string) {
    setText(typed);
    setPost(undefined);
    reset();
  }

  async function paste() {
    // A browser throws when the user says no, where a phone gives an empty text.
    const copied = (await getStringAsync().catch(() => "")) || text;
    setText(copied);
    await run(copied);
  }

  return { text, edit, paste, submit: () => run(text), isBusy, failure, post };
}
