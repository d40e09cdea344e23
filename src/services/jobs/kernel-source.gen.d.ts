export declare const kernelSource: string;
