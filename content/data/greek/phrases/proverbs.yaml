- headword: σὺν Ἀθηνᾷ καὶ χεῖρα κίνει
  minLevel: 2
  literalMeaning: avec Athéna, remue aussi le bras
  child: "Ne te contente pas de demander de l'aide : fais aussi un effort."
  text: Équivaut à « aide-toi, le ciel t'aidera ».
  origin: Conseil à un naufragé qui prie au lieu de nager, chez Ésope (Fables, 300).
  words: [σύν, χείρ, κινέω]
- headword: ἕνα, ἀλλὰ λέοντα
  minLevel: 2
  literalMeaning: un seul, mais un lion
  child: Une seule très belle chose vaut mieux que beaucoup de petites.
  text: Fait passer la qualité avant la quantité.
  origin: Réponse de la lionne raillée de n'avoir qu'un petit, chez Ésope (Fables, 240).
  words: [λέων]
- headword: ὄμφακές εἰσιν
  minLevel: 2
  literalMeaning: ce sont des raisins verts
  child: Faire semblant de ne pas vouloir ce qu'on ne peut pas avoir.
  text: "Se dit de celui qui dénigre ce qu'il n'a pu obtenir : « ils sont trop verts »."
  origin: Mot du renard chez Ésope (Fables, 33).
  words: [εἰμί]
- headword: περὶ ὄνου σκιᾶς
  minLevel: 2
  literalMeaning: au sujet de l'ombre d'un âne
  child: Se disputer pour une chose sans importance.
  text: Qualifie une querelle ou un débat futile.
  origin: Proverbe lié à l'histoire d'un ânier et de son client, que Démosthène aurait contée aux Athéniens.
  words: [περί]
- headword: κεραμεὺς κεραμεῖ κοτέει
  minLevel: 4
  literalMeaning: le potier en veut au potier
  child: Ceux qui font le même métier sont souvent jaloux l'un de l'autre.
  text: Se dit de la rivalité entre gens de la même profession.
  origin: Vers des Travaux et les Jours d'Hésiode, devenu proverbe.
- headword: κολοιὸς ποτὶ κολοιόν
  minLevel: 4
  literalMeaning: le choucas va vers le choucas
  child: Ceux qui se ressemblent aiment être ensemble.
  text: Équivaut à « qui se ressemble s'assemble ».
  origin: D'après un proverbe cité par Aristote (Éthique à Nicomaque, 1155a).
- headword: κατόπιν ἑορτῆς
  minLevel: 3
  literalMeaning: après la fête
  child: Arriver quand tout est déjà fini.
  text: Se dit de celui qui vient trop tard, « après la bataille ».
  origin: Proverbe cité par Platon (Gorgias, 447a).
- headword: ἐπὶ ξυροῦ ἀκμῆς
  minLevel: 4
  literalMeaning: sur le tranchant du rasoir
  child: Le moment où tout peut basculer d'un côté ou de l'autre.
  text: Décrit une situation critique, où le salut et la perte tiennent à un rien.
  origin: Paroles de Nestor dans l'Iliade d'Homère, devenues proverbiales.
- headword: εἰς τὸν τετρημένον πίθον
  minLevel: 4
  literalMeaning: dans la jarre percée
  child: Faire un travail sans fin, comme remplir un pot troué.
  text: Se dit d'un effort toujours à recommencer, le « tonneau des Danaïdes ».
  origin: Image employée par Platon (Gorgias, 493b).
- headword: ἐν πίθῳ τὴν κεραμείαν μανθάνειν
  minLevel: 5
  literalMeaning: apprendre la poterie sur une jarre
  child: Vouloir commencer par le plus difficile.
  text: Blâme le débutant qui s'attaque à un grand ouvrage sans s'être exercé.
  origin: D'après un proverbe cité par Platon dans le Gorgias.
  words: [μανθάνω]
- headword: οὐκ ἄνευ Θησέως
  minLevel: 4
  literalMeaning: pas sans Thésée
  child: On a réussi, mais grâce à l'aide d'un ami très fort.
  text: Se dit d'un succès obtenu avec un puissant secours.
  origin: Proverbe cité par Plutarque (Vie de Thésée, 29.3).
  words: [ἄνευ]
- headword: ἄλλος οὗτος Ἡρακλῆς
  minLevel: 3
  literalMeaning: celui-ci est un autre Héraclès
  child: On le dit de quelqu'un de très fort et de très courageux.
  text: Salue un homme dont les exploits égalent ceux du plus grand des héros.
  origin: Dicton appliqué à Thésée, selon Plutarque (Vie de Thésée, 29.3).
  words: [ἄλλος]
- headword: πρὸς δύο οὐδ' Ἡρακλῆς
  minLevel: 3
  literalMeaning: contre deux, pas même Héraclès
  child: Même le plus fort ne peut pas gagner seul contre deux.
  text: Excuse celui qui cède devant le nombre.
  origin: Proverbe auquel Platon fait allusion dans le Phédon.
  words: [δύο]
- headword: χεὶρ χεῖρα νίπτει
  minLevel: 2
  literalMeaning: une main lave l'autre
  child: "Tu m'aides et je t'aide : chacun a besoin de l'autre."
  text: Rappelle qu'un service en appelle un autre.
  origin: Proverbe transmis parmi les sentences attribuées à Ménandre.
  words: [χείρ]
- headword: ἐν οἴνῳ ἀλήθεια
  minLevel: 4
  literalMeaning: dans le vin, la vérité
  child: Celui qui a bu du vin dit ce qu'il aurait voulu cacher.
  text: Constate que l'ivresse délie les langues ; en latin, in vino veritas.
  origin: Proverbe dont l'idée se trouve déjà chez le poète Alcée.
  words: [οἶνος, ἀλήθεια]
- headword: κακοῦ κόρακος κακὸν ᾠόν
  minLevel: 3
  literalMeaning: de mauvais corbeau, mauvais œuf
  child: L'élève a pris les défauts de son maître.
  text: Se dit d'un disciple ou d'un enfant qui ne vaut pas mieux que celui qui l'a formé.
  origin: Proverbe que les juges auraient appliqué au rhéteur Corax et à son élève Tisias.
  words: [κακός]
- headword: ὄνος λύρας
  minLevel: 3
  literalMeaning: un âne qui écoute la lyre
  child: Quelqu'un qui ne comprend rien aux belles choses.
  text: Raille l'ignorant insensible à l'art ; le verbe « écouter » est sous-entendu.
  origin: Proverbe employé par Ménandre et par Lucien.
- headword: ἐλέφαντα ἐκ μυίας ποιεῖν
  minLevel: 1
  literalMeaning: faire d'une mouche un éléphant
  child: Faire toute une histoire pour presque rien.
  text: Se dit de celui qui grossit démesurément une petite affaire.
  origin: Proverbe cité par Lucien à la fin de l'Éloge de la mouche.
  words: [ποιέω]
- headword: ἰχθὺν νήχεσθαι διδάσκεις
  minLevel: 2
  literalMeaning: tu apprends à nager à un poisson
  child: Expliquer une chose à quelqu'un qui la sait mieux que toi.
  text: Se moque de celui qui fait la leçon à plus expert que lui.
  origin: Proverbe des recueils antiques, repris par Érasme.
  words: [ἰχθύς, διδάσκω]
- headword: εἰς ὕδωρ γράφειν
  minLevel: 2
  literalMeaning: écrire sur l'eau
  child: Faire une chose dont il ne restera aucune trace.
  text: Se dit d'une peine perdue ou d'une promesse aussitôt oubliée.
  origin: Expression proverbiale, dont Platon emploie une variante dans le Phèdre.
  words: [ὕδωρ, γράφω]
- headword: πρὸς κέντρα λακτίζειν
  minLevel: 4
  literalMeaning: ruer contre l'aiguillon
  child: Se faire mal en résistant à plus fort que soi.
  text: Se dit d'une révolte inutile, qui ne blesse que son auteur.
  origin: Proverbe employé par Eschyle, par Euripide et dans les Actes des Apôtres.
  words: [κέντρον]
- headword: πάντα λίθον κινεῖν
  minLevel: 3
  literalMeaning: remuer chaque pierre
  child: Chercher partout et tout essayer.
  text: Équivaut à « remuer ciel et terre ».
  origin: Proverbe que les Anciens expliquaient par un oracle rendu à un chercheur de trésor.
  words: [λίθος, κινέω]
- headword: ὤδινεν ὄρος, εἶτα μῦν ἀπέτεκεν
  minLevel: 3
  literalMeaning: la montagne était en travail, puis elle enfanta une souris
  child: On attendait une chose énorme, et il arrive une chose minuscule.
  text: Raille de grandes promesses suivies d'un résultat dérisoire.
  origin: Proverbe grec repris par Horace, puis par La Fontaine.
  words: [ὄρος, μῦς]
- headword: Καδμεία νίκη
  minLevel: 5
  literalMeaning: victoire cadméenne
  child: Une victoire qui fait autant de mal au gagnant qu'au perdant.
  text: Désigne un succès ruineux pour le vainqueur.
  origin: Expression employée par Hérodote, souvent expliquée par le duel d'Étéocle et de Polynice.
  words: [νίκη]
- headword: μέγα βιβλίον, μέγα κακόν
  minLevel: 3
  literalMeaning: grand livre, grand mal
  child: Un livre trop long peut être très ennuyeux.
  text: Défend la brièveté en littérature.
  origin: D'après un mot de Callimaque rapporté par Athénée.
  words: [μέγας, βιβλίον, κακός]
- headword: μελέτη τὸ πᾶν
  minLevel: 2
  literalMeaning: l'application est tout
  child: C'est en s'entraînant que l'on réussit.
  text: Affirme que le soin et l'exercice viennent à bout de tout.
  origin: Maxime attribuée à Périandre, l'un des Sept Sages.
  words: [πᾶς]
