import type { ApiClient } from './apiClient';
import { fetchAllPages } from './fetchAllPages';
import type { Persona, PersonaCreate, PersonaEdit, PersonaPage } from './schema';

export function listPersonas(apiClient: ApiClient): Promise<Persona[]> {
  return fetchAllPages<PersonaPage>(apiClient, '/personas');
}

export async function createPersona(apiClient: ApiClient, persona: PersonaCreate): Promise<void> {
  await apiClient.post('/personas', persona);
}

export async function updatePersona(
  apiClient: ApiClient,
  personaId: string,
  edit: PersonaEdit,
): Promise<void> {
  await apiClient.patch(`/personas/${personaId}`, edit);
}

export async function deletePersona(apiClient: ApiClient, personaId: string): Promise<void> {
  await apiClient.delete(`/personas/${personaId}`);
}
