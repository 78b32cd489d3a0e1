import { useEffect, useState } from "react";

const TYPING_PAUSE = 250;

/** A list's search box and filter chips. `search` follows the text once typing pauses. */
export function useListFilters<Filter>() {
  const [text, onChangeText] = useState("");
  const [filter, setFilter] = useState<Filter>();
  const [search, setSearch] = useState("");
  useEffect(() => {
    const timer = setTimeout(() => setSearch(text.trim()), TYPING_PAUSE);
    return () => clearTimeout(timer);
  }, [text]);
  return {
    search,
    text,
    onChangeText,
    filter,
    onChangeFilter: (chosen?: Filter) => setFilter(chosen),
  };
}
