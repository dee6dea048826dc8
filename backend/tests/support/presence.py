class MemoryPresenceRegistry:
    def __init__(self):
        self._user_ids_by_socket_id = {}

    def add_sockets(self, user_ids_by_socket_id):
        self._user_ids_by_socket_id |= user_ids_by_socket_id

    def delete_socket(self, socket_id, _user_id):
        self._user_ids_by_socket_id.pop(socket_id, None)

    def is_connected(self, user_id):
        return user_id in self._user_ids_by_socket_id.values()
