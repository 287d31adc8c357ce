import { z } from 'zod';
import { booleanField, keyField, textField } from '../../shared/http/fields.js';

const nameField = () => textField({ maxLength: 100 });

export const deliveryAreaImportRow = z.object({
  regionCode: keyField(),
  regionNameEn: nameField(),
  regionNameMy: nameField(),
  code: keyField(),
  nameEn: nameField(),
  nameMy: nameField(),
  isActive: booleanField().default(true),
});

const areaDto = z.object({ code: z.string(), name: z.string(), nameMy: z.string() });

export const regionDto = areaDto.extend({ townships: z.array(areaDto) }).meta({ id: 'Region' });
