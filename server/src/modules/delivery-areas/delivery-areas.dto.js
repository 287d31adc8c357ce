import { z } from 'zod';
import { externalIdField } from '../../shared/http/external-id-field.js';
import { textField } from '../../shared/http/fields.js';

const nameField = () => textField({ maxLength: 100 });

export const deliveryAreaImportRow = z.object({
  regionCode: externalIdField(),
  regionNameEn: nameField(),
  regionNameMy: nameField(),
  code: externalIdField(),
  nameEn: nameField(),
  nameMy: nameField(),
  isActive: z.stringbool().default(true),
});

const areaDto = z.object({ code: z.string(), name: z.string(), nameMy: z.string() });

export const regionDto = areaDto.extend({ townships: z.array(areaDto) }).meta({ id: 'Region' });
