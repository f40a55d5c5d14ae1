- headword: ὁ ἀνεξέταστος βίος οὐ βιωτός
  minLevel: 4
  literalMeaning: la vie sans examen n'est pas vivable
  child: Pour bien vivre, il faut réfléchir à ce que l'on fait.
  text: Affirme qu'un être humain doit s'interroger sans cesse sur sa conduite.
  origin: D'après les paroles de Socrate à ses juges, dans l'Apologie de Platon.
  words: [βίος]
- headword: οὐδεὶς ἑκὼν ἁμαρτάνει
  minLevel: 4
  literalMeaning: nul ne commet de faute volontairement
  child: Pour Socrate, on fait le mal parce qu'on ne connaît pas le bien.
  text: Soutient que le mal vient de l'ignorance ; on dit aussi « nul n'est méchant volontairement ».
  origin: Résumé d'une thèse de Socrate, exposée dans le Protagoras de Platon.
  words: [οὐδείς, ἑκών, ἁμαρτάνω]
- headword: τῷ Ἀσκληπιῷ ὀφείλομεν ἀλεκτρυόνα
  minLevel: 4
  literalMeaning: nous devons un coq à Asclépios
  child: Avant de mourir, Socrate pense à un cadeau promis au dieu médecin.
  text: Dernières paroles de Socrate, souvent comprises comme le remerciement d'une guérison.
  origin: Platon (Phédon, 118a).
- headword: σῶμα σῆμα
  minLevel: 5
  literalMeaning: le corps est un tombeau
  child: L'idée que l'âme est enfermée dans le corps.
  text: Jeu de mots selon lequel l'âme est ensevelie dans la chair pendant la vie.
  origin: D'après une doctrine rapportée par Platon (Gorgias, 493a).
  words: [σῶμα]
- headword: οὐ τὸ ζῆν, ἀλλὰ τὸ εὖ ζῆν
  minLevel: 4
  literalMeaning: non pas vivre, mais bien vivre
  child: Le plus important, c'est de vivre en faisant le bien.
  text: Place une existence juste au-dessus de la simple survie.
  origin: D'après les paroles de Socrate refusant de s'évader, chez Platon (Criton, 48b).
  words: [ζάω, εὖ]
- headword: μελέτη θανάτου
  minLevel: 6
  literalMeaning: exercice de la mort
  child: Pour Platon, réfléchir aide à ne plus avoir peur de mourir.
  text: Définit la philosophie comme un entraînement de l'âme à se détacher du corps.
  origin: Platon (Phédon, 81a).
  words: [θάνατος]
- headword: δεύτερος πλοῦς
  minLevel: 5
  literalMeaning: seconde navigation
  child: "Quand le vent manque, on prend les rames : on essaie autrement."
  text: Désigne la solution de rechange adoptée faute de mieux.
  origin: Expression proverbiale reprise par Platon dans le Phédon.
  words: [δεύτερος, πλέω]
- headword: ἀγεωμέτρητος μηδεὶς εἰσίτω
  minLevel: 4
  literalMeaning: que nul n'entre s'il n'est géomètre
  child: Pour entrer à l'école de Platon, il fallait connaître la géométrie.
  text: Fait des mathématiques la préparation nécessaire à la philosophie.
  origin: Inscription qu'une tradition tardive place à l'entrée de l'Académie de Platon.
  words: [μηδείς]
- headword: λόγον διδόναι
  minLevel: 5
  literalMeaning: rendre raison
  child: Expliquer pourquoi on pense ou on fait quelque chose.
  text: Exprime l'exigence de justifier par des arguments ce que l'on avance.
  origin: Terme de la reddition de comptes, fréquent dans les dialogues de Platon.
  words: [λόγος, δίδωμι]
- headword: ἐπέκεινα τῆς οὐσίας
  minLevel: 7
  literalMeaning: au-delà de l'essence
  child: Pour Platon, le Bien est au-dessus de tout ce qui existe.
  text: Situe le Bien plus haut que l'être lui-même ; les néoplatoniciens l'appliquent à l'Un.
  origin: Platon, dans La République.
  words: [οὐσία]
- headword: τὸν ἥττω λόγον κρείττω ποιεῖν
  minLevel: 5
  literalMeaning: rendre plus fort l'argument le plus faible
  child: Parler si habilement qu'on gagne même quand on a tort.
  text: Résume le talent, et le danger, de l'éloquence des sophistes.
  origin: Promesse de Protagoras, d'après Aristote (Rhétorique, 2.24.11).
  words: [ἥσσων, λόγος, ποιέω]
- headword: δι' ἐλέου καὶ φόβου
  minLevel: 5
  literalMeaning: par la pitié et la crainte
  child: Au théâtre, on tremble pour le héros et on a pitié de lui.
  text: Nomme les deux émotions par lesquelles la tragédie opère la catharsis.
  origin: Aristote, dans la Poétique.
  words: [φόβος]
- headword: ἡ φύσις οὐδὲν ποιεῖ μάτην
  minLevel: 4
  literalMeaning: la nature ne fait rien en vain
  child: Dans la nature, chaque chose sert à quelque chose.
  text: Pose que tout organe d'un être vivant s'explique par sa fonction.
  origin: Principe qu'Aristote répète, sous des formes voisines, dans plusieurs traités.
  words: [φύσις, ποιέω]
- headword: πάντες ἄνθρωποι τοῦ εἰδέναι ὀρέγονται φύσει
  minLevel: 5
  literalMeaning: tous les hommes désirent par nature savoir
  child: Tout le monde naît avec l'envie de comprendre.
  text: Fait de la curiosité un trait commun à toute l'humanité.
  origin: Première phrase de la Métaphysique d'Aristote.
  words: [ἄνθρωπος, οἶδα, φύσις]
- headword: τὸ τί ἦν εἶναι
  minLevel: 7
  literalMeaning: ce que c'était que d'être
  child: Ce qui fait qu'une chose est bien elle-même.
  text: Désigne l'essence qu'énonce la définition ; on le traduit par « quiddité ».
  origin: Terme technique d'Aristote, étudié dans la Métaphysique.
  words: [εἰμί]
- headword: ἀνάγκη στῆναι
  minLevel: 6
  literalMeaning: il faut s'arrêter
  child: On ne peut pas demander « pourquoi ? » sans jamais s'arrêter.
  text: Refuse de remonter à l'infini de cause en cause.
  origin: Formule d'Aristote, notamment dans la Physique.
  words: [ἀνάγκη, ἵστημι]
- headword: πόλεμος πάντων πατήρ
  minLevel: 5
  literalMeaning: la guerre est le père de tout
  child: Pour Héraclite, tout naît de la lutte entre les contraires.
  text: Voit dans le conflit des contraires le principe du monde.
  origin: D'après un fragment d'Héraclite.
  words: [πόλεμος, πᾶς, πατήρ]
- headword: φύσις κρύπτεσθαι φιλεῖ
  minLevel: 4
  literalMeaning: la nature aime à se cacher
  child: "La nature garde ses secrets : il faut les chercher."
  text: Avertit que la réalité profonde échappe au premier regard.
  origin: Fragment d'Héraclite.
  words: [φύσις, κρύπτω, φιλέω]
- headword: ἦθος ἀνθρώπῳ δαίμων
  minLevel: 6
  literalMeaning: le caractère est pour l'homme son génie
  child: C'est notre caractère qui décide de notre vie.
  text: Place la destinée de chacun dans sa manière d'être plutôt que dans une puissance extérieure.
  origin: Fragment d'Héraclite.
  words: [ἦθος, ἄνθρωπος, δαίμων]
- headword: ὁδὸς ἄνω κάτω μία καὶ ὡυτή
  minLevel: 6
  literalMeaning: le chemin qui monte et qui descend est un et le même
  child: La même route monte ou descend, selon le côté d'où l'on vient.
  text: Illustre l'unité des contraires.
  origin: Fragment d'Héraclite.
  words: [ὁδός, ἄνω, κάτω]
- headword: πάντα πλήρη θεῶν
  minLevel: 5
  literalMeaning: tout est plein de dieux
  child: Pour Thalès, il y a du divin partout dans le monde.
  text: Exprime l'idée d'une nature tout entière animée.
  origin: Opinion qu'Aristote prête à Thalès dans le traité De l'âme.
  words: [πᾶς, πλήρης, θεός]
- headword: λάθε βιώσας
  minLevel: 4
  literalMeaning: vis caché
  child: On est plus heureux quand on ne cherche pas à être célèbre.
  text: Conseille de fuir les honneurs et la politique pour garder la paix de l'âme.
  origin: Précepte d'Épicure, discuté par Plutarque.
  words: [λανθάνω]
- headword: ὁ θάνατος οὐδὲν πρὸς ἡμᾶς
  minLevel: 5
  literalMeaning: la mort n'est rien pour nous
  child: Épicure pense qu'il ne faut pas avoir peur de la mort.
  text: "Combat la crainte de mourir : ce qui ne sent plus ne peut pas souffrir."
  origin: Épicure, dans les Maximes capitales.
  words: [θάνατος, οὐδείς]
- headword: ἀνέχου καὶ ἀπέχου
  minLevel: 4
  literalMeaning: supporte et abstiens-toi
  child: Sois patient quand c'est dur, et sache résister à tes envies.
  text: Résume en deux verbes la morale stoïcienne.
  origin: Précepte d'Épictète, rapporté par Aulu-Gelle.
  words: [ἀνέχω, ἀπέχω]
- headword: ταράσσει τοὺς ἀνθρώπους οὐ τὰ πράγματα
  minLevel: 5
  literalMeaning: ce ne sont pas les choses qui troublent les hommes
  child: Souvent, c'est l'idée qu'on se fait d'une chose qui nous inquiète.
  text: Enseigne que nos tourments viennent de nos jugements, que nous pouvons corriger.
  origin: Épictète (Manuel, 5.1).
  words: [ταράσσω, ἄνθρωπος, πρᾶγμα]
- headword: ἔνδον σκάπτε
  minLevel: 5
  literalMeaning: creuse au-dedans
  child: Cherche au fond de toi ce qu'il y a de bon.
  text: Invite à trouver en soi-même la source du bien.
  origin: Marc Aurèle (Pensées, 7.59.1).
  words: [ἔνδον]
- headword: κατὰ φύσιν ζῆν
  minLevel: 5
  literalMeaning: vivre selon la nature
  child: Vivre simplement, en suivant sa raison et la nature.
  text: Définit le but de l'existence comme un accord avec la raison et l'ordre du monde.
  origin: Formule des stoïciens.
  words: [φύσις, ζάω]
- headword: ἄνθρωπον ζητῶ
  minLevel: 2
  literalMeaning: je cherche un homme
  child: Diogène cherchait, avec sa lanterne, un homme digne de ce nom.
  text: Raille des contemporains dont aucun ne mérite le nom d'être humain.
  origin: Mot de Diogène promenant une lanterne en plein jour, selon Diogène Laërce.
  words: [ἄνθρωπος, ζητέω]
- headword: αὐτὸς ἔφα
  minLevel: 5
  literalMeaning: lui-même l'a dit
  child: Croire une chose seulement parce que le maître l'a dite.
  text: Type de l'argument d'autorité, rendu en latin par ipse dixit.
  origin: Réponse des disciples de Pythagore invoquant leur maître.
  words: [αὐτός, φημί]
- headword: ὅπερ ἔδει δεῖξαι
  minLevel: 3
  literalMeaning: ce qu'il fallait démontrer
  child: On le dit à la fin, quand on a réussi à prouver quelque chose.
  text: Clôt un raisonnement mathématique ; c'est notre CQFD.
  origin: Formule d'Euclide dans les Éléments.
  words: [δείκνυμι]
- headword: δός μοι ποῦ στῶ καὶ κινῶ τὴν γῆν
  minLevel: 3
  literalMeaning: donne-moi où me tenir, et je mets la terre en mouvement
  child: Avec un levier assez grand, on pourrait soulever la Terre.
  text: Vante la puissance du levier, et celle d'un bon point d'appui.
  origin: Mot prêté à Archimède par le mathématicien Pappus.
  words: [δίδωμι, κινέω, γῆ]
- headword: σῴζειν τὰ φαινόμενα
  minLevel: 6
  literalMeaning: sauver les apparences
  child: Trouver une explication qui va avec tout ce que l'on observe.
  text: Demande à une théorie de rendre compte des faits observés, en particulier du mouvement des planètes.
  origin: Programme des astronomes grecs, que Simplicius fait remonter à Platon.
  words: [σῴζω, φαίνω]
- headword: ὠφελεῖν ἢ μὴ βλάπτειν
  minLevel: 4
  literalMeaning: être utile, ou ne pas nuire
  child: Un médecin doit aider, ou au moins ne pas faire de mal.
  text: Énonce le premier devoir du médecin envers le malade.
  origin: Précepte des Épidémies, traité de la collection hippocratique.
  words: [ὠφελέω, βλάπτω]
