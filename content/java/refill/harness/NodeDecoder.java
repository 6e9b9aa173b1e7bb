package refill.harness;

import java.util.ArrayList;
import java.util.List;
import refill.model.ListNode;
import refill.model.Node;
import refill.model.TreeNode;

/** Builds linked structures from JSON lists. An empty list decodes to null. */
final class NodeDecoder {
  private NodeDecoder() {}

  static ListNode decodeLinkedList(List<?> values) {
    ListNode head = null;
    for (int index = values.size() - 1; index >= 0; index--) {
      head = new ListNode(toInt(values.get(index)), head);
    }
    return head;
  }

  /** {@code values} is in level order, with null for each missing child of a node. */
  static TreeNode decodeTree(List<?> values) {
    if (values.isEmpty()) return null;
    List<TreeNode> nodes = new ArrayList<>(List.of(new TreeNode(toInt(values.get(0)))));
    for (int index = 1; index < values.size(); index++) {
      if (values.get(index) == null) continue;
      TreeNode parent = nodes.get((index - 1) / 2);
      TreeNode child = new TreeNode(toInt(values.get(index)));
      if (index % 2 == 1) {
        parent.left = child;
      } else {
        parent.right = child;
      }
      nodes.add(child);
    }
    return nodes.get(0);
  }

  /** Entry i of {@code adjacencyList} holds the neighbors of the node whose value is i + 1. */
  static Node decodeGraph(List<?> adjacencyList) {
    if (adjacencyList.isEmpty()) return null;
    List<Node> nodes = new ArrayList<>();
    for (int index = 0; index < adjacencyList.size(); index++) {
      nodes.add(new Node(index + 1));
    }
    for (Node node : nodes) {
      for (Object neighbor : (List<?>) adjacencyList.get(node.val - 1)) {
        node.neighbors.add(nodes.get(toInt(neighbor) - 1));
      }
    }
    return nodes.get(0);
  }

  private static int toInt(Object value) {
    return Math.toIntExact((Long) value);
  }
}
