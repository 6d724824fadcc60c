/** Calls `onCall` after each call of the method, until the returned spy is restored. */
export function observeMethod(target: object, methodName: string, onCall: (receiver, args, result) => void) {
    const method = target[methodName];
    return jest.spyOn(target, methodName).mockImplementation(function (this: unknown, ...args) {
        const result = method.apply(this, args);
        onCall(this, args, result);
        return result;
    });
}
