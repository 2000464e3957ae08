import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useApiClient } from '../api/apiClient';
import { createPersona, deletePersona, listPersonas, updatePersona } from '../api/personasApi';
import { queryKeys } from '../api/queryKeys';
import type { Persona, PersonaCreate } from '../api/schema';

export function usePersonas(): UseQueryResult<Persona[]> {
  const apiClient = useApiClient();
  return useQuery({
    queryKey: queryKeys.personas,
    queryFn: () => listPersonas(apiClient),
    meta: { isPersisted: true },
  });
}

export function usePersona(personaId: string | null): Persona | undefined {
  return usePersonas().data?.find((persona) => persona.id === personaId);
}

export function useSavePersona(isNew: boolean): UseMutationResult<void, Error, PersonaCreate> {
  const apiClient = useApiClient();
  return useMutation({
    mutationFn: ({ id, ...fields }) =>
      isNew ? createPersona(apiClient, { id, ...fields }) : updatePersona(apiClient, id, fields),
    onSuccess: useRefreshPersonas(),
  });
}

export function useDeletePersona(): UseMutationResult<void, Error, string> {
  const apiClient = useApiClient();
  return useMutation({
    mutationFn: (personaId) => deletePersona(apiClient, personaId),
    onSettled: useRefreshPersonas(),
  });
}

function useRefreshPersonas(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => {
    // Rows of the chats list contain their persona's name.
    void queryClient.invalidateQueries({ queryKey: queryKeys.conversationList });
    return queryClient.invalidateQueries({ queryKey: queryKeys.personas });
  };
}
