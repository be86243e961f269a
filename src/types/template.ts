export interface TemplateStore {}
