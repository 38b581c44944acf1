import { useState } from 'react';

import { newId } from '@/services/device';

/** The id of the record that a form is making. It is stable, so a double tap saves one record. */
export const useNewId = (): string => useState(newId)[0];
