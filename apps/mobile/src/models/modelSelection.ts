import type { ModelInfo } from '../api/schema';

export const MIN_COMPARED_MODELS = 2;
export const MAX_COMPARED_MODELS = 4;

export type ModelOutput = 'text' | 'image';

interface ProviderModels {
  providerLabel: string;
  models: ModelInfo[];
}

export function filterModelsByOutput(models: ModelInfo[], output: ModelOutput): ModelInfo[] {
  return models.filter(({ capabilities }) =>
    capabilities.includes(output === 'image' ? 'image' : 'chat'),
  );
}

/** Keeps the catalogue's order of providers and models. */
export function groupModelsByProvider(models: ModelInfo[]): ProviderModels[] {
  const providerLabels = new Set(models.map(({ providerLabel }) => providerLabel));
  return [...providerLabels].map((providerLabel) => ({
    providerLabel,
    models: models.filter((model) => model.providerLabel === providerLabel),
  }));
}

/**
 * Returns the usable models of `rememberedIds`. When too few remain, returns each provider's first
 * model, or else the first usable models.
 */
export function resolveComparedModelIds(models: ModelInfo[], rememberedIds: string[]): string[] {
  const usableModels = filterModelsByOutput(models, 'text').filter(
    ({ paymentMode }) => paymentMode !== 'needs_key',
  );
  const usableIds = usableModels.map(({ id }) => id);
  const candidates = [
    rememberedIds.filter((id) => usableIds.includes(id)),
    groupModelsByProvider(usableModels).flatMap((group) => group.models[0]?.id ?? []),
  ];
  const modelIds = candidates.find((ids) => ids.length >= MIN_COMPARED_MODELS);
  return modelIds?.slice(0, MAX_COMPARED_MODELS) ?? usableIds.slice(0, MIN_COMPARED_MODELS);
}
