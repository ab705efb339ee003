import { useState } from "react";
import type { Schemas } from "../../api/types";
import { ColumnStep } from "./components/ColumnStep";
import { DoneStep, type ImportResult } from "./components/DoneStep";
import { PreviewStep } from "./components/PreviewStep";
import { SourceStep } from "./components/SourceStep";
import type { ImportSource } from "./importSource";

/** Holds each step's input, so that going back loses none of it. */
export function RosterImportScreen() {
  const [text, setText] = useState("");
  const [source, setSource] = useState<ImportSource | null>(null);
  const [preview, setPreview] = useState<Schemas["RosterImportPreview"] | null>(null);
  const [result, setResult] = useState<ImportResult | null>(null);

  if (result) return <DoneStep {...result} />;
  if (!source) return <SourceStep text={text} onChangeText={setText} onRead={setSource} />;
  if (!preview) {
    return (
      <ColumnStep
        source={source}
        onChange={setSource}
        onPreview={setPreview}
        onBack={() => setSource(null)}
      />
    );
  }
  return (
    <PreviewStep
      table={source.sheet.table}
      preview={preview}
      onImported={setResult}
      onBack={() => setPreview(null)}
    />
  );
}
