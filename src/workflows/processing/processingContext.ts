import type { YieldIfDue } from '../../core/model/timeSlice';
import type { WorkflowServices } from '../../services/services';

export interface ProcessingContext {
  services: WorkflowServices;
  textLanguages: string[];
  yieldIfDue: YieldIfDue;
}
