import {
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
  type UseMutationResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useApiClient, type ApiClient } from '../api/apiClient';
import { createPersona, deletePersona, listPersonas, updatePersona } from '../api/personasApi';
import { queryKeys } from '../api/queryKeys';
import type { Persona, PersonaCreate } from '../api/schema';

function personasQueryOptions(apiClient: ApiClient): UseQueryOptions<Persona[]> {
  return {
    queryKey: queryKeys.personas,
    queryFn: () => listPersonas(apiClient),
    meta: { isPersisted: true },
  };
}

export function usePersonas(): UseQueryResult<Persona[]> {
  return useQuery(personasQueryOptions(useApiClient()));
}

export function usePersona(personaId: string | null): Persona | undefined {
  const apiClient = useApiClient();
  const { data: personas } = useQuery({
    ...personasQueryOptions(apiClient),
    enabled: personaId !== null,
  });
  return personas?.find(({ id }) => id === personaId);
}

export function useSavePersona(isNew: boolean): UseMutationResult<Persona, Error, PersonaCreate> {
  const apiClient = useApiClient();
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn(persona) {
      if (isNew) {
        // After a lost response the server has the first version, and ignores a repeated creation.
        const storedPersona = await createPersona(apiClient, persona);
        if (hasSameFields(storedPersona, persona)) {
          return storedPersona;
        }
      }
      const { id, ...fields } = persona;
      return updatePersona(apiClient, id, fields);
    },
    onSuccess: (savedPersona) =>
      updateCachedPersonas(queryClient, (personas) => upsertPersona(personas, savedPersona)),
    onSettled: () => refreshPersonas(queryClient),
  });
}

export function useDeletePersona(): UseMutationResult<void, Error, string> {
  const apiClient = useApiClient();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (personaId) => deletePersona(apiClient, personaId),
    onSuccess: (_result, personaId) =>
      updateCachedPersonas(queryClient, (personas) =>
        personas.filter(({ id }) => id !== personaId),
      ),
    onSettled: () => refreshPersonas(queryClient),
  });
}

function hasSameFields(storedPersona: Persona, persona: PersonaCreate): boolean {
  return (
    storedPersona.name === persona.name &&
    storedPersona.instructions === persona.instructions &&
    storedPersona.defaultModelId === persona.defaultModelId
  );
}

function upsertPersona(personas: Persona[], savedPersona: Persona): Persona[] {
  return personas.some(({ id }) => id === savedPersona.id)
    ? personas.map((persona) => (persona.id === savedPersona.id ? savedPersona : persona))
    : [savedPersona, ...personas];
}

function updateCachedPersonas(
  queryClient: QueryClient,
  updatePersonas: (personas: Persona[]) => Persona[],
): void {
  queryClient.setQueryData<Persona[]>(
    queryKeys.personas,
    (personas) => personas && updatePersonas(personas),
  );
}

/** Does not wait for the refetch, which pauses while the device is offline. */
function refreshPersonas(queryClient: QueryClient): void {
  void queryClient.invalidateQueries({ queryKey: queryKeys.personas });
  // Rows of the chats list contain their persona's name.
  void queryClient.invalidateQueries({ queryKey: queryKeys.conversationList });
}
