import type { Message } from '../../api/schema';
import { useModel } from '../../models/useModels';

/** Returns what the model of `reply` produces. */
export function useReplyOutput(reply: Message | undefined): 'text' | 'image' {
  const model = useModel(reply?.modelId ?? null);
  return model?.capabilities.includes('image') ? 'image' : 'text';
}
