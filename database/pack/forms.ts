import type { Form, Inflection } from "../../domain/form";
import { getIdParameters, RANK_OF_ID } from "./entryRows";
import type { Pack } from "./pack";

/** Lists every analysis of every form of an entry, in the builder's order. */
export async function listForms(pack: Pack, entryId: string): Promise<Form[]> {
  const rows = await pack.connection.getAllAsync<Inflection>(
    `SELECT stem || ending AS form, morph
     FROM stems
     CROSS JOIN endings USING (paradigm_id)
     CROSS JOIN morphs ON morphs.id = morph_id
     WHERE stems.rank = ${RANK_OF_ID}
     ORDER BY stems.position, endings.position`,
    getIdParameters(entryId)
  );
  return rows.map(({ form, morph }) => ({ form, entryId, morph }));
}
