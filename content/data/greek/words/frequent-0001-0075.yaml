- headword: ὁ
  rank: 1
  partOfSpeech: article
  morphology: ὁ, ἡ, τό
  child: "Le petit mot placé devant un nom : le, la, les."
  senses:
    - le, la, les
    - text: l'un… l'autre
      labels: ["ὁ μέν… ὁ δέ"]
    - text: celui qui
      labels: ["+ participe"]
    - text: celui-ci, il
      labels: ["chez Homère"]
  etymology: Ancien démonstratif indo-européen, apparenté au sanskrit sa, sā, tad. Il n'est pas encore un véritable article chez Homère.
  related: [ὅδε, οὗτος]
- headword: καί
  rank: 2
  partOfSpeech: conjunction
  child: "Et : ce mot en relie deux autres."
  senses:
    - et
    - text: aussi, même
      labels: ["adverbe"]
    - text: à la fois… et
      labels: ["καί… καί"]
  etymology: "Origine incertaine. Devant une voyelle, il se fond souvent avec le mot suivant : κἀγώ pour καὶ ἐγώ."
  related: [τε, καίτοι, καίπερ]
- headword: δέ
  rank: 3
  partOfSpeech: particle
  morphology: { variants: [δ’] }
  child: "Et, mais : ce mot fait avancer le récit."
  senses:
    - text: et, or, puis
      labels: ["en deuxième position"]
    - mais, d'autre part
  etymology: Souvent expliqué comme une forme affaiblie de δή.
  related: [μέν, οὐδέ, δή]
- headword: εἰμί
  rank: 4
  minLevel: 4
  partOfSpeech: verb
  morphology: { parts: "εἰμί, ἔσομαι", variants: [ἔστ’, ἔσθ’] }
  child: Être, comme dans « je suis content ».
  senses:
    - text: être
      quotation:
        text: ἔστι γὰρ ὁ φίλος ἄλλος αὐτός
        author: Aristote
        passage: Éthique à Nicomaque, 1166a
        translation: Car l'ami est un autre soi-même.
    - exister, y avoir
    - text: appartenir à
      labels: ["+ datif"]
    - text: il est possible de
      labels: ["ἔστι + infinitif"]
  etymology: De la racine indo-européenne *h₁es-, « être », comme le latin sum, est.
  descendants: [ontologie]
  related: [οὐσία, πάρειμι, ἔνειμι]
- headword: αὐτός
  rank: 5
  partOfSpeech: pronoun
  morphology: αὐτός, αὐτή, αὐτό
  child: Lui-même, en personne.
  senses:
    - text: le, lui, elle, eux
      labels: ["hors du nominatif"]
    - lui-même, en personne
    - text: le même
      labels: ["précédé de l'article"]
  etymology: Origine discutée ; on y reconnaît souvent la particule αὖ, « de nouveau ».
  descendants: [automobile, autonome, autographe, automate, autisme]
  related: [ἑαυτοῦ, αὐτίκα]
- headword: οὐ
  rank: 6
  partOfSpeech: adverb
  morphology: { variants: [οὐκ, οὐχ, οὐχί] }
  child: Le mot pour dire non.
  senses:
    - text: ne… pas
      labels: ["οὐκ devant voyelle", "οὐχ devant esprit rude"]
    - non
    - text: n'est-ce pas que ?
      labels: ["dans une question"]
  etymology: Origine discutée. Il nie un fait, alors que μή nie une volonté ou une hypothèse.
  descendants: [utopie]
  related: [μή, οὐδέ, οὔτε, οὐδείς]
- headword: οὗτος
  rank: 7
  partOfSpeech: pronoun
  morphology: { parts: "οὗτος, αὕτη, τοῦτο", variants: [τοῦτ’, ταῦτ’, τοῦθ’, ταῦθ’] }
  child: "Celui-ci : le mot qui montre ce dont on parle."
  senses:
    - ce, cet, celui-ci
    - text: cela, ce qui précède
      labels: ["au neutre"]
  etymology: Bâti sur le thème de l'article, dont il garde l'alternance entre esprit rude et τ initial.
  related: [ὅδε, ἐκεῖνος, οὕτως, τοιοῦτος]
- headword: μέν
  rank: 8
  partOfSpeech: particle
  child: "D'un côté : ce mot annonce qu'une autre idée va suivre."
  senses:
    - text: d'une part
      labels: ["μέν… δέ"]
    - certes, à la vérité
  etymology: Forme affaiblie de la particule d'affirmation μήν.
  related: [δέ, μήν, μέντοι]
- headword: ἐν
  rank: 9
  partOfSpeech: preposition
  child: Dans, comme un poisson dans l'eau.
  senses:
    - text: dans, en, à
      labels: ["+ datif"]
    - text: parmi
      labels: ["+ datif"]
    - text: pendant
      labels: ["+ datif"]
  etymology: Préposition indo-européenne, apparentée au latin in.
  descendants: [énergie, encéphale, endémique]
  related: [εἰς, ἐντός, ἔνδον]
- headword: τε
  rank: 10
  partOfSpeech: particle
  morphology: { variants: [τ’, θ’] }
  child: "Et : ce petit mot se place après celui qu'il ajoute."
  senses:
    - text: et
      labels: ["enclitique"]
    - text: à la fois… et
      labels: ["τε… καί"]
  etymology: De l'indo-européen *kʷe, comme le latin -que.
  related: [καί, οὔτε, ὥστε]
- headword: γάρ
  rank: 11
  partOfSpeech: particle
  child: "Car : ce mot annonce une explication."
  senses:
    - text: car, en effet
      labels: ["en deuxième position"]
    - text: oui, car ; non, car
      labels: ["dans une réponse"]
  etymology: Contraction des particules γε et ἄρα.
  related: [γε, ἄρα]
- headword: ὅς
  rank: 12
  partOfSpeech: pronoun
  morphology: ὅς, ἥ, ὅ
  child: Qui, que, comme dans « le chat qui dort ».
  senses:
    - qui, que, lequel
    - text: lui, il
      labels: ["καὶ ὅς", "ἦ δ' ὅς"]
  etymology: Du relatif indo-européen *yos, conservé aussi en sanskrit.
  related: [ὅστις, οἷος, ὅσος]
- headword: ἐγώ
  rank: 13
  partOfSpeech: pronoun
  child: "Moi, je : la personne qui parle."
  senses:
    - je, moi
    - text: nous
      labels: ["ἡμεῖς"]
  etymology: Pronom indo-européen, identique au latin ego.
  related: [ἐμός, ἡμέτερος, ἐμαυτοῦ]
- headword: λέγω
  rank: 14
  partOfSpeech: verb
  morphology: { parts: "λέγω, ἐρῶ/λέξω, εἶπον (εἰπ)/ἔλεξα, εἴρηκα, εἴρημαι/λέλεγμαι, ἐρρήθην/ἐλέχθην", forms: { imperative aorist active second singular: εἰπέ/λέξον } }
  child: Dire quelque chose avec des mots.
  senses:
    - text: dire, parler
      quotation:
        text: τὸ μέντοι πεινῶντα ἐσθίειν ἡδὺ λέγω.
        author: Platon
        passage: Gorgias, 496c
        translation: Mais manger quand on a faim, je dis que c'est agréable.
    - vouloir dire, signifier
    - appeler, nommer
    - text: rassembler, énumérer
      labels: ["chez Homère"]
  etymology: D'une racine signifiant « cueillir, rassembler », comme le latin lego. De « énumérer », on est passé à « raconter », puis à « dire ».
  descendants: [dialecte, lexique, dyslexie]
  related: [λόγος, λέξις, φημί]
- headword: τις
  rank: 15
  partOfSpeech: pronoun
  morphology: τις, τι
  child: Quelqu'un, sans dire qui.
  senses:
    - text: quelqu'un, on, quelque chose
      labels: ["enclitique"]
    - un certain, quelque
  etymology: Même mot que l'interrogatif τίς, mais sans accent propre ; apparenté au latin quis.
  related: [τίς, ὅστις]
- headword: εἰς
  rank: 16
  partOfSpeech: preposition
  morphology: { variants: [ἐς] }
  child: Vers l'intérieur, comme quand on entre dans la maison.
  senses:
    - text: dans, vers (avec mouvement)
      labels: ["+ accusatif"]
    - text: pour, en vue de
      labels: ["+ accusatif"]
    - text: jusqu'à
      labels: ["+ accusatif"]
  etymology: D'un ancien ἐνς, formé sur ἐν.
  related: [ἐν, εἴσω]
- headword: ἐπί
  rank: 17
  partOfSpeech: preposition
  morphology: { variants: [ἐπ’, ἐφ’] }
  child: Sur, comme un livre posé sur la table.
  senses:
    - text: vers, contre
      labels: ["+ accusatif"]
    - text: sur, du temps de
      labels: ["+ génitif"]
    - text: sur, à cause de, au pouvoir de
      labels: ["+ datif"]
  etymology: Mot indo-européen, apparenté au sanskrit ápi, « en outre ».
  descendants: [épiderme, épidémie, épitaphe, épilogue]
  related: [ἔπειτα, ὑπέρ]
- headword: ἤ
  rank: 18
  partOfSpeech: conjunction
  child: Ou, quand il faut choisir entre deux choses.
  senses:
    - ou, ou bien
    - text: que
      labels: ["après un comparatif"]
  etymology: Contraction de ἠέ, forme qu'emploie encore Homère.
  related: [εἴτε, ἤτοι]
- headword: μή
  rank: 19
  partOfSpeech: adverb
  child: "Ne… pas, pour interdire : « ne cours pas ! »"
  senses:
    - text: ne… pas
      labels: ["défense, souhait, condition"]
    - text: que… ne, de peur que
      labels: ["après un verbe de crainte"]
  etymology: Négation indo-européenne de la défense, comme le sanskrit mā.
  related: [οὐ, μηδέ, μηδείς]
- headword: ὡς
  rank: 20
  partOfSpeech: conjunction
  child: Comme, dans « fort comme un lion ».
  senses:
    - comme, en tant que
    - text: que
      labels: ["après un verbe de déclaration"]
    - quand, puisque
    - text: le plus… possible
      labels: ["+ superlatif"]
    - text: afin que
      labels: ["+ subjonctif"]
  etymology: Adverbe tiré du thème du relatif ὅς.
  related: [ὥσπερ, ὥστε, ὅπως]
- headword: ἀλλά
  rank: 21
  partOfSpeech: conjunction
  morphology: { variants: [ἀλλ’] }
  child: "Mais : ce mot annonce le contraire."
  senses:
    - mais, au contraire
    - text: eh bien, allons
      labels: ["+ impératif"]
  etymology: "Neutre pluriel de ἄλλος, avec déplacement de l'accent : proprement « autrement »."
  related: [ἄλλος, δέ]
- headword: κατά
  rank: 22
  partOfSpeech: preposition
  morphology: { variants: [κατ’, καθ’] }
  child: En descendant, ou en suivant un chemin.
  senses:
    - text: selon, conformément à
      labels: ["+ accusatif"]
    - text: le long de, à travers
      labels: ["+ accusatif"]
    - text: du haut de
      labels: ["+ génitif"]
    - text: contre
      labels: ["+ génitif"]
  etymology: Ancien adverbe signifiant « vers le bas », rapproché du hittite katta.
  descendants: [catastrophe, catalogue, cataclysme]
  related: [κάτω, ἀνά]
- headword: πρός
  rank: 23
  partOfSpeech: preposition
  child: Vers, quand on s'approche de quelqu'un.
  senses:
    - text: vers, contre, à l'égard de
      labels: ["+ accusatif"]
    - text: près de, en plus de
      labels: ["+ datif"]
    - text: du côté de, au nom de
      labels: ["+ génitif"]
  etymology: À côté de la forme homérique προτί, apparentée au sanskrit práti, « vers, contre ».
  descendants: [prosodie, prosélyte]
  related: [πρόσωπον, πρόσθεν]
- headword: σύ
  rank: 24
  partOfSpeech: pronoun
  child: "Toi, tu : la personne à qui l'on parle."
  senses:
    - tu, toi
    - text: vous
      labels: ["ὑμεῖς"]
  etymology: Pronom indo-européen, comme le latin tu ; le dorien a gardé τύ.
  related: [σός, ὑμέτερος]
- headword: γίγνομαι
  rank: 25
  minLevel: 4
  partOfSpeech: verb
  morphology: { parts: "γίγνομαι, γενήσομαι, ἐγενόμην, γέγονα, γεγένημαι", variants: [γίνομαι, γίνεται, γίνονται, γίνεσθαι] }
  child: Devenir, comme la chenille devient papillon.
  senses:
    - text: devenir
      quotation:
        text: ἕως ζῇς, ἕως ἔξεστιν, ἀγαθὸς γενοῦ.
        author: Marc Aurèle
        passage: Pensées, 4.17.1
        translation: Tant que tu vis, tant que c'est possible, deviens homme de bien.
    - se produire, avoir lieu
    - naître
  etymology: Présent à redoublement de la racine *ǵenh₁-, « engendrer », comme le latin gigno.
  descendants: [genèse, génétique]
  related: [γένος, γένεσις, γεννάω]
- headword: πᾶς
  rank: 26
  partOfSpeech: adjective
  morphology: { parts: "πᾶς, πᾶσα, πᾶν", variants: [πάντ’, πάνθ’] }
  child: Tout, sans rien oublier.
  senses:
    - text: tout, chaque
      quotation:
        text: ψυχὴ πᾶσα ἀθάνατος.
        author: Platon
        passage: Phèdre, 245c
        translation: Toute âme est immortelle.
    - text: tout entier
      labels: ["avec l'article"]
    - text: tous
      labels: ["au pluriel"]
  etymology: D'un thème παντ-, que l'on retrouve en tokharien.
  descendants: [panorama, panthéon, panoplie, pandémie]
  related: [ἅπας, πάνυ, πάντως]
- headword: ἔχω
  rank: 27
  partOfSpeech: verb
  morphology: { parts: "ἔχω, ἕξω/σχήσω, ἔσχον, ἔσχηκα", imperfect: εἶχον, hasMiddle: true, forms: { imperative aorist active second singular: σχές, optative aorist active first singular: σχοίην, optative aorist active second singular: σχοίης, optative aorist active third singular: σχοίη } }
  child: Avoir une chose à soi ou la tenir.
  senses:
    - text: avoir, posséder
      quotation:
        text: μία γὰρ φύσις τριῶν θηρίων εἶχε δύναμιν.
        author: Pseudo-Apollodore
        passage: Bibliothèque, 2.3.1
        translation: Car une seule créature avait la force de trois bêtes.
    - tenir, retenir
    - text: être dans tel état
      labels: ["+ adverbe"]
    - text: pouvoir
      labels: ["+ infinitif"]
  etymology: De la racine *seǵʰ-, « tenir, maîtriser », comme l'allemand Sieg, « victoire ».
  descendants: [époque, schéma, cachexie]
  related: [ἕξις, σχῆμα, παρέχω, μετέχω]
- headword: πολύς
  rank: 28
  partOfSpeech: adjective
  morphology: { parts: "πολύς, πολλή, πολύ", comparative: πλείων/πλέων, superlative: πλεῖστος }
  child: En grand nombre, comme les étoiles dans le ciel.
  senses:
    - text: nombreux, beaucoup de
      quotation:
        text: πολλὰ τὰ δεινὰ κοὐδὲν ἀνθρώπου δεινότερον πέλει.
        author: Sophocle
        passage: Antigone, 333
        translation: Nombreux sont les prodiges, et rien n'est plus prodigieux que l'homme.
    - abondant, considérable
    - text: la plupart, la foule
      labels: ["οἱ πολλοί"]
  etymology: De la racine *pleh₁-, « remplir », comme l'allemand viel, « beaucoup ».
  descendants: [polygone, polyglotte, polythéisme, polyphonie]
  related: [πολλάκις, πλῆθος, ὀλίγος]
- headword: ἐκ
  rank: 29
  partOfSpeech: preposition
  morphology: { variants: [ἐξ] }
  child: Hors de, comme l'oiseau qui sort du nid.
  senses:
    - text: hors de, de
      labels: ["+ génitif", "ἐξ devant voyelle"]
    - text: depuis, à partir de
      labels: ["+ génitif"]
    - text: par suite de
      labels: ["+ génitif"]
  etymology: Préposition indo-européenne, identique au latin ex.
  descendants: [exode, éclipse, extase]
  related: [ἔξω, ἐκτός, ἀπό]
- headword: εἰ
  rank: 30
  partOfSpeech: conjunction
  child: Si, comme dans « s'il fait beau, nous sortons ».
  senses:
    - si, à condition que
    - text: si
      labels: ["interrogation indirecte"]
    - text: si seulement
      labels: ["εἰ γάρ + optatif"]
  etymology: Origine incertaine ; le dorien et l'éolien disent αἰ.
  related: [ἐάν, εἴτε]
- headword: διά
  rank: 31
  partOfSpeech: preposition
  morphology: { variants: [δι’] }
  child: À travers, d'un bout à l'autre.
  senses:
    - text: à cause de
      labels: ["+ accusatif"]
    - text: à travers
      labels: ["+ génitif"]
    - text: au moyen de
      labels: ["+ génitif"]
  etymology: Le sens premier est « en séparant » ; on le rapproche du préfixe latin dis-.
  descendants: [diamètre, diagonale, dialogue, diaphane]
  related: [διό, διότι]
- headword: ἄν
  rank: 32
  partOfSpeech: particle
  child: Un petit mot qui dit qu'une chose pourrait arriver.
  senses:
    - text: marque le possible, rendu par le conditionnel
      labels: ["+ optatif"]
    - text: marque l'irréel
      labels: ["+ imparfait ou aoriste"]
    - text: marque l'éventualité ou la répétition
      labels: ["+ subjonctif"]
  etymology: Origine discutée ; Homère emploie aussi κε avec la même valeur.
  related: [ἐάν, ὅταν]
- headword: ἄλλος
  rank: 33
  partOfSpeech: adjective
  morphology: ἄλλος, ἄλλη, ἄλλο
  child: Un autre, pas celui-ci.
  senses:
    - text: autre
      quotation:
        text: τὸ ἄλλου ἁμάρτημα ἐκεῖ δεῖ καταλιπεῖν.
        author: Marc Aurèle
        passage: Pensées, 9.20.1
        translation: La faute d'un autre, il faut la laisser où elle est.
    - text: le reste de
      labels: ["avec l'article"]
  etymology: De l'indo-européen *h₂elyos, comme le latin alius.
  descendants: [allergie, allégorie, allopathie]
  related: [ἀλλά, ἀλλήλων, ἕτερος]
- headword: περί
  rank: 34
  partOfSpeech: preposition
  child: Autour, comme la barrière autour du jardin.
  senses:
    - text: au sujet de
      labels: ["+ génitif"]
    - text: autour de, vers, concernant
      labels: ["+ accusatif"]
  etymology: Mot indo-européen, apparenté au sanskrit pári et au latin per.
  descendants: [périmètre, périphérie, période, périscope]
  related: [ἀμφί, περιέχω]
- headword: ὅτι
  rank: 35
  partOfSpeech: conjunction
  child: Que, comme dans « je sais que tu viens ».
  senses:
    - text: que
      labels: ["après un verbe de déclaration"]
    - parce que
    - text: le plus… possible
      labels: ["+ superlatif"]
  etymology: Neutre du relatif ὅστις, devenu conjonction.
  related: [ὅστις, διότι, ὡς]
- headword: οὖν
  rank: 36
  partOfSpeech: particle
  child: "Donc : ce mot annonce la conclusion."
  senses:
    - text: donc, par conséquent
      labels: ["en deuxième position"]
    - eh bien, en tout cas
  etymology: Origine inconnue ; l'ionien d'Hérodote dit ὦν.
  related: [οὐκοῦν, γοῦν]
- headword: ποιέω
  rank: 37
  partOfSpeech: verb
  morphology: { parts: "ποιέω, ποιήσω, ἐποίησα, πεποίηκα, πεποίημαι, ἐποιήθην", hasMiddle: true }
  child: Faire ou fabriquer, comme le potier fait un vase.
  senses:
    - text: faire, fabriquer
      quotation:
        text: μία γὰρ χελιδὼν ἔαρ οὐ ποιεῖ
        author: Aristote
        passage: Éthique à Nicomaque, 1098a
        translation: Car une seule hirondelle ne fait pas le printemps.
    - text: rendre tel
      labels: ["+ deux accusatifs"]
    - composer (un poème)
    - text: estimer, tenir pour
      labels: ["au moyen"]
  etymology: Rattaché à une racine signifiant « entasser, construire », connue en sanskrit.
  descendants: [poète, poème, poésie, onomatopée]
  related: [ποιητής, ποίημα, ποίησις]
- headword: ἀπό
  rank: 38
  partOfSpeech: preposition
  morphology: { variants: [ἀπ’, ἀφ’] }
  child: En s'éloignant, comme le bateau qui part du port.
  senses:
    - text: de, loin de
      labels: ["+ génitif"]
    - text: depuis, à partir de
      labels: ["+ génitif"]
  etymology: Mot indo-européen, apparenté au latin ab et à l'anglais off.
  descendants: [apostrophe, apôtre, apogée]
  related: [ἐκ, ἀπέρχομαι]
- headword: φημί
  rank: 39
  partOfSpeech: verb
  morphology: φημί, φήσω, ἔφησα
  child: Dire ce que l'on pense.
  senses:
    - text: dire, affirmer
      quotation:
        text: νῦν τοίνυν, ἔφη, ἀπιόντας ποιεῖν δεῖ τὰ δεδογμένα.
        author: Xénophon
        passage: Anabase, 3.2.39
        translation: Maintenant donc, dit-il, il faut partir et exécuter nos décisions.
    - dire oui
    - text: nier, refuser
      labels: ["οὔ φημι"]
  etymology: De la racine *bʰeh₂-, « parler », comme le latin fari et fama.
  descendants: [prophète, euphémisme, aphasie]
  related: [φήμη, φωνή, φάσκω]
- headword: ὑπό
  rank: 40
  partOfSpeech: preposition
  morphology: { variants: [ὑπ’, ὑφ’] }
  child: Sous, comme le chat caché sous le lit.
  senses:
    - text: par, sous l'effet de
      labels: ["+ génitif"]
    - text: sous, au pied de
      labels: ["+ datif"]
    - text: sous (avec mouvement)
      labels: ["+ accusatif"]
  etymology: Mot indo-européen, apparenté au latin sub.
  descendants: [hypothèse, hypothermie, hypoténuse]
  related: [ὑπέρ, ὑπάρχω]
- headword: λόγος
  rank: 41
  partOfSpeech: noun
  gender: masculine
  morphology: λόγος, λόγου
  child: La parole, ce que l'on dit.
  senses:
    - text: parole, discours
      quotation:
        text: τὰ δ’ ἔργα τοὺς λόγους εὑρίσκεται.
        author: Sophocle
        passage: Électre, 625
        translation: Ce sont les actes qui trouvent les paroles.
    - raisonnement, argument
    - récit
    - raison, faculté de penser
    - compte, rapport, proportion
  etymology: Nom d'action de λέγω, « rassembler, compter, dire ».
  etymons: [λέγω]
  descendants: [dialogue, logique, biologie, prologue, monologue]
  related: [λέγω, λογίζομαι, λογισμός, ἄλογος]
- headword: τίς
  rank: 42
  partOfSpeech: pronoun
  morphology: τίς, τί
  child: Qui ? Quoi ? Le mot pour poser une question.
  senses:
    - qui ? quoi ? quel ?
    - text: pourquoi ?
      labels: ["τί"]
  etymology: De l'interrogatif indo-européen *kʷis, comme le latin quis.
  related: [τις, ὅστις, ποῖος]
- headword: μάλα
  rank: 43
  partOfSpeech: adverb
  morphology: { variants: [μᾶλλον, μάλιστα, μάλ’] }
  child: Très, tout à fait.
  senses:
    - très, fort
    - text: plus, plutôt
      labels: ["μᾶλλον"]
    - text: le plus, surtout
      labels: ["μάλιστα"]
  etymology: On le rapproche du latin melior, « meilleur ».
  related: [πάνυ, σφόδρα]
- headword: οὕτως
  rank: 44
  partOfSpeech: adverb
  morphology: { variants: [οὕτω] }
  child: Comme cela, de cette façon.
  senses:
    - ainsi, de cette manière
    - tellement, à ce point
  etymology: Adverbe du démonstratif οὗτος.
  related: [οὗτος, ὧδε]
- headword: ἑαυτοῦ
  rank: 45
  partOfSpeech: pronoun
  morphology: { parts: "ἑαυτοῦ, ἑαυτῆς, ἑαυτοῦ", variants: [αὑτοῦ, αὑτόν, αὑτῷ, αὑτῶν] }
  child: Soi-même, comme quand on se regarde dans un miroir.
  senses:
    - text: se, soi-même
      labels: ["réfléchi"]
    - text: son propre
      labels: ["au génitif, après l'article"]
  etymology: Soudure du pronom ἕ, « soi », et de αὐτός.
  related: [αὐτός, ἐμαυτοῦ]
- headword: ἐκεῖνος
  rank: 46
  partOfSpeech: pronoun
  morphology: ἐκεῖνος, ἐκείνη, ἐκεῖνο
  child: Celui-là, qui est loin de nous.
  senses:
    - celui-là, ce… -là
    - ce fameux
  etymology: De la même famille que l'adverbe ἐκεῖ, « là-bas ».
  related: [ἐκεῖ, οὗτος, ὅδε]
- headword: μέγας
  rank: 47
  partOfSpeech: adjective
  morphology: { parts: "μέγας, μεγάλη, μέγα", comparative: μείζων, superlative: μέγιστος }
  child: Grand, comme un géant ou une montagne.
  senses:
    - text: grand
      quotation:
        text: τοῖς τοι δικαίοις χὠ βραχὺς νικᾷ μέγαν.
        author: Sophocle
        passage: Œdipe à Colone, 880
        translation: Avec le droit pour lui, même le petit l'emporte sur le grand.
    - important, puissant
    - text: fort
      labels: ["voix, vent"]
  etymology: De l'indo-européen *meǵh₂-, comme le latin magnus.
  descendants: [mégaphone, mégalithe, mégalomane]
  related: [μέγεθος, μικρός]
- headword: γε
  rank: 48
  partOfSpeech: particle
  morphology: { variants: [γ’] }
  child: Un petit mot qui insiste sur celui d'avant.
  senses:
    - text: du moins, en tout cas
      labels: ["enclitique"]
    - text: oui, justement
      labels: ["dans une réponse"]
  etymology: Particule d'insistance héritée, soudée au pronom dans ἔγωγε, « moi du moins ».
  related: [γάρ, γοῦν]
- headword: θεός
  rank: 49
  partOfSpeech: noun
  gender: common
  morphology: { parts: "θεός, θεοῦ", forms: { vocative singular: θεός } }
  child: Un dieu, comme Zeus ou Apollon.
  senses:
    - text: dieu, divinité
      quotation:
        text: καλῶς ἔσται γάρ, ἢν θεὸς θέλῃ.
        author: Aristophane
        passage: Ploutos, 1188
        translation: Car tout ira bien, si le dieu le veut.
    - text: déesse
      labels: ["ἡ θεός"]
  etymology: Déjà attesté en mycénien. Malgré la ressemblance, il n'est pas parent du latin deus.
  descendants: [théologie, athée, panthéon, polythéisme, enthousiasme]
  related: [θεά, θεῖος, δαίμων]
- headword: ἐάν
  rank: 50
  partOfSpeech: conjunction
  morphology: { variants: [ἤν] }
  child: Si jamais une chose arrive.
  senses:
    - text: si, au cas où
      labels: ["+ subjonctif"]
    - text: chaque fois que
      labels: ["+ subjonctif"]
  etymology: Soudure de εἰ, « si », et de la particule ἄν.
  related: [εἰ, ἄν]
- headword: οὐδείς
  rank: 51
  partOfSpeech: pronoun
  morphology: οὐδείς, οὐδεμία, οὐδέν
  child: Personne, pas un seul.
  senses:
    - personne, aucun, rien
    - text: en rien, nullement
      labels: ["οὐδέν"]
  etymology: De οὐδέ, « pas même », et εἷς, « un ».
  related: [μηδείς, εἷς]
- headword: παρά
  rank: 52
  partOfSpeech: preposition
  morphology: { variants: [παρ’] }
  child: À côté, tout près de quelqu'un.
  senses:
    - text: de chez, de la part de
      labels: ["+ génitif"]
    - text: auprès de, chez
      labels: ["+ datif"]
    - text: vers, le long de
      labels: ["+ accusatif"]
    - text: contrairement à
      labels: ["+ accusatif"]
  etymology: De la même famille indo-européenne que περί et πρό.
  descendants: [parallèle, paragraphe, parasite, paradoxe]
  related: [πάρειμι, παρέχω]
- headword: δέω
  rank: 53
  minLevel: 3
  partOfSpeech: verb
  morphology: { parts: "δέω, δεήσω/δεήσομαι, ἐδέησα, δεδέηκα, δεδέημαι, ἐδεήθην", hasPassiveFuture: false }
  child: Manquer de quelque chose, en avoir besoin.
  senses:
    - text: falloir, être nécessaire
      labels: ["δεῖ + infinitif"]
      quotation:
        text: ταχὺ γὰρ πρῶτος, ἂν δέῃ, παρέσομαι.
        author: Xénophon
        passage: Anabase, 7.3.39
        translation: Car je serai vite au premier rang, s'il le faut.
    - text: avoir besoin de, demander à
      labels: ["δέομαι + génitif"]
    - text: manquer de
      labels: ["+ génitif"]
  etymology: D'un ancien *δεϝω, que reflète l'éolien δεύω. Il est distinct de son homonyme δέω, « lier ».
  descendants: [déontologie]
  related: [χρή, ἀνάγκη, ἔνδεια]
- headword: μετά
  rank: 54
  partOfSpeech: preposition
  morphology: { variants: [μετ’, μεθ’] }
  child: Avec quelqu'un, ou après quelque chose.
  senses:
    - text: avec
      labels: ["+ génitif"]
    - text: après
      labels: ["+ accusatif"]
  etymology: Le sens premier est « au milieu de ». En composition, il marque souvent le changement.
  descendants: [métamorphose, métaphore, méthode]
  related: [σύν, μεταξύ, μεταβάλλω]
- headword: δή
  rank: 55
  partOfSpeech: particle
  child: "Un petit mot qui insiste : vraiment, bien sûr."
  senses:
    - précisément, assurément
    - donc, alors
  etymology: Particule ancienne, sans doute de même origine que δέ.
  related: [ἤδη, ἐπειδή]
- headword: τοιοῦτος
  rank: 56
  partOfSpeech: pronoun
  morphology: τοιοῦτος, τοιαύτη, τοιοῦτον
  child: Pareil à cela, de ce genre.
  senses:
    - tel, de cette sorte
    - text: tel… que
      labels: ["τοιοῦτος… οἷος"]
  etymology: De τοῖος, « tel », refait sur le modèle de οὗτος.
  related: [οἷος, τοσοῦτος]
- headword: ἀγαθός
  rank: 57
  partOfSpeech: adjective
  morphology: { parts: "ἀγαθός, ἀγαθή, ἀγαθόν", comparative: ἀμείνων/βελτί_ων/κρείττων, superlative: ἄριστος/βέλτιστος/κράτιστος }
  child: Bon, comme une personne qui fait le bien.
  senses:
    - text: bon, de qualité
      quotation:
        text: μέγιστον γὰρ ἐν ἐλαχίστῳ νοῦς ἀγαθὸς ἐν ἀνθρώπου σώματι.
        author: Isocrate
        passage: À Démonicos, 40
        translation: La plus grande chose dans la plus petite, c'est un bon esprit dans un corps d'homme.
    - brave, noble
    - text: le bien
      labels: ["τὸ ἀγαθόν"]
    - text: les biens, les avantages
      labels: ["τὰ ἀγαθά"]
  etymology: Origine incertaine. Ses comparatifs et superlatifs viennent d'autres radicaux, comme « meilleur » face à « bon ».
  related: [ἀρετή, καλός, κακός]
- headword: ὁράω
  rank: 58
  partOfSpeech: verb
  morphology: { parts: "ὁράω, ὄψομαι, εἶδον (ἰδ), ἑόρακα/ἑώρακα, ἑώρα_μαι/ὦμμαι, ὤφθην (ὀφθ)", imperfect: ἑώρων, forms: { imperative aorist active second singular: ἰδέ } }
  child: Voir avec ses yeux.
  senses:
    - text: voir, regarder
      quotation:
        text: τὸν δ’ ἰδόντ’ οὐδεὶς ὁρᾷ.
        author: Sophocle
        passage: Œdipe roi, 293
        translation: Mais celui qui a vu, personne ne le voit.
    - comprendre, constater
    - text: veiller à, prendre garde
      labels: ["+ ὅπως ou μή"]
  etymology: "Sa conjugaison réunit trois racines : celle de ὁράω, « surveiller », celle de ὄψομαι, « œil », et celle de εἶδον, parente du latin video."
  descendants: [panorama, diorama]
  related: [ὄψις, εἶδος, ὀφθαλμός, οἶδα]
- headword: ἀνήρ
  rank: 59
  partOfSpeech: noun
  gender: masculine
  morphology: ἀνήρ, ἀνδρός
  child: Un homme, un garçon devenu grand.
  senses:
    - text: homme (par opposition à la femme ou à l'enfant)
      quotation:
        text: οἵη περ φύλλων γενεὴ τοίη δὲ καὶ ἀνδρῶν.
        author: Homère
        passage: Iliade, 6.146
        translation: Telles les générations des feuilles, telles aussi celles des hommes.
    - mari
    - guerrier, homme de cœur
  etymology: De l'indo-européen *h₂nḗr, « homme », comme le sanskrit nar-.
  descendants: [androïde, androgyne, scaphandre]
  related: [ἀνδρεία, ἀνδρεῖος, ἄνθρωπος, γυνή]
- headword: ἄνθρωπος
  rank: 60
  partOfSpeech: noun
  gender: masculine
  morphology: ἄνθρωπος, ἀνθρώπου
  child: "Un être humain : une femme, un homme ou un enfant."
  senses:
    - text: être humain, homme
      quotation:
        text: κοὐδὲν ἀνθρώπου δεινότερον πέλει.
        author: Sophocle
        passage: Antigone, 333
        translation: Et rien n'est plus prodigieux que l'être humain.
    - text: les gens, l'humanité
      labels: ["au pluriel"]
    - text: individu
      labels: ["avec mépris"]
  etymology: Déjà attesté en mycénien. Son origine reste inconnue, malgré de nombreuses hypothèses depuis le Cratyle de Platon.
  descendants: [anthropologie, misanthrope, philanthrope, anthropophage]
  related: [ἀνθρώπινος, ἀνήρ, φιλανθρωπία]
- headword: μόνος
  rank: 61
  partOfSpeech: adjective
  morphology: μόνος, μόνη, μόνον
  child: Tout seul, sans personne d'autre.
  senses:
    - text: seul, unique
      quotation:
        text: σοφία γὰρ μόνον τῶν κτημάτων ἀθάνατον.
        author: Isocrate
        passage: À Démonicos, 19
        translation: Car la sagesse est, de tous les biens, le seul immortel.
    - text: seulement
      labels: ["μόνον"]
  etymology: D'un ancien *μόνϝος, d'où la forme ionienne μοῦνος.
  descendants: [monotone, monarchie, monologue, moine, monopole]
  related: [μονάς, εἷς]
- headword: εἷς
  rank: 62
  partOfSpeech: numeral
  morphology: εἷς, μία, ἕν
  child: Un, le premier des nombres.
  senses:
    - un
    - un seul, le même
  etymology: De la racine *sem-, « un », que l'on retrouve dans le latin semel, « une fois ».
  related: [οὐδείς, ἅμα, πρῶτος]
- headword: ἕτερος
  rank: 63
  minLevel: 4
  partOfSpeech: adjective
  morphology: ἕτερος, ἑτέρα, ἕτερον
  child: L'autre, quand il y en a deux, comme l'autre main.
  senses:
    - text: l'autre, l'un des deux
      quotation:
        text: πονηροὶ γείτονες πρῶτοι τῆς ἑτέρων μετέχουσι βλάβης.
        author: Ésope
        passage: Fables, 61b
        translation: Les mauvais voisins sont les premiers à partager le dommage des autres.
    - différent
  etymology: D'un ancien ἅτερος, formé sur la racine de εἷς avec le suffixe -τερος, qui oppose deux termes.
  descendants: [hétérogène, hétéroclite, hétérodoxe]
  related: [ἄλλος, ἑκάτερος]
- headword: ὅσος
  rank: 64
  partOfSpeech: pronoun
  morphology: ὅσος, ὅση, ὅσον
  child: Aussi grand ou aussi nombreux qu'autre chose.
  senses:
    - text: tous ceux qui, tout ce qui
      labels: ["au pluriel"]
    - aussi grand que, autant que
    - text: combien grand !
      labels: ["exclamatif"]
  etymology: Dérivé du relatif ὅς, pour exprimer la quantité.
  related: [τοσοῦτος, πόσος, οἷος]
- headword: οἷος
  rank: 65
  partOfSpeech: pronoun
  morphology: οἷος, οἵα, οἷον
  child: Du même genre qu'autre chose.
  senses:
    - tel que
    - text: comme, par exemple
      labels: ["οἷον"]
    - text: être capable de
      labels: ["οἷός τέ εἰμι + infinitif"]
  etymology: Dérivé du relatif ὅς, pour exprimer la qualité.
  related: [τοιοῦτος, ποῖος, ὅσος]
- headword: πρῶτος
  rank: 66
  partOfSpeech: adjective
  morphology: πρῶτος, πρώτη, πρῶτον
  child: Premier, comme celui qui gagne la course.
  senses:
    - text: premier
      quotation:
        text: Οὐρανὸς πρῶτος τοῦ παντὸς ἐδυνάστευσε κόσμου.
        author: Pseudo-Apollodore
        passage: Bibliothèque, 1.1.1
        translation: Ouranos fut le premier à régner sur le monde entier.
    - text: d'abord
      labels: ["πρῶτον"]
    - principal, du plus haut rang
  etymology: Superlatif de la famille de πρό, « devant ».
  descendants: [prototype, protagoniste, proton, protéine]
  related: [πρό, πρότερος, δεύτερος]
- headword: σῶμα
  rank: 67
  partOfSpeech: noun
  gender: neuter
  morphology: σῶμα, σώματος
  child: Le corps, de la tête aux pieds.
  senses:
    - text: corps
      quotation:
        text: σώματος αἰσθήσεις, ψυχῆς ὁρμαί, νοῦ δόγματα.
        author: Marc Aurèle
        passage: Pensées, 3.16.1
        translation: Au corps les sensations, à l'âme les élans, à l'intelligence les principes.
    - personne, vie
    - text: cadavre
      labels: ["chez Homère"]
  etymology: Origine inconnue. Homère ne l'emploie guère que pour un corps sans vie.
  descendants: [chromosome, somatique, psychosomatique]
  related: [σωματικός, ψυχή, σάρξ]
- headword: ὥσπερ
  rank: 68
  partOfSpeech: conjunction
  child: Exactement comme.
  senses:
    - comme, de même que
    - pour ainsi dire
  etymology: De ὡς, « comme », renforcé par la particule περ.
  related: [ὡς, οὕτως]
- headword: δοκέω
  rank: 69
  minLevel: 4
  partOfSpeech: verb
  morphology: δοκέω, δόξω, ἔδοξα, -, δέδογμαι
  child: Sembler, avoir l'air.
  senses:
    - text: sembler, passer pour
      labels: ["+ infinitif"]
    - text: croire, penser
      quotation:
        text: ἐγὼ σχεδὸν τὸ πρᾶγμα γιγνώσκειν δοκῶ.
        author: Aristophane
        passage: Ploutos, 860
        translation: Moi, je crois à peu près comprendre l'affaire.
    - text: il paraît bon à, il est décidé par
      labels: ["δοκεῖ + datif"]
  etymology: De la racine de δέχομαι, « recevoir, admettre », comme le latin decet et doceo.
  descendants: [dogme, paradoxe, orthodoxe]
  related: [δόξα, δόγμα, φαίνω]
- headword: πόλις
  rank: 70
  partOfSpeech: noun
  gender: feminine
  morphology: πόλις, πόλεως
  child: Une ville avec ses habitants, comme Athènes.
  senses:
    - text: cité, ville
      quotation:
        text: πόλις γὰρ οὐκ ἔσθ’ ἥτις ἀνδρός ἐσθ’ ἑνός.
        author: Sophocle
        passage: Antigone, 737
        translation: Ce n'est pas une cité, celle qui appartient à un seul homme.
    - État, ensemble des citoyens
    - text: citadelle
      labels: ["sens ancien"]
  etymology: D'un nom indo-européen de la forteresse, comme le sanskrit pur et le lituanien pilis.
  descendants: [politique, police, métropole, acropole, nécropole]
  related: [πολίτης, πολιτεία, πολιτικός, ἄστυ]
- headword: λαμβάνω
  rank: 71
  partOfSpeech: verb
  morphology: { parts: "λαμβάνω, λήψομαι, ἔλαβον, εἴληφα, εἴλημμαι, ἐλήφθην", hasMiddle: true, forms: { imperative aorist active second singular: λαβέ } }
  child: Prendre dans sa main.
  senses:
    - prendre, saisir
    - text: recevoir, obtenir
      quotation:
        text: δῶρόν ποτ’, ἴσθι, τῶν ἐμῶν χειρῶν λαβών.
        author: Sophocle
        passage: Œdipe roi, 1022
        translation: Il t'a reçu jadis de mes mains, sache-le, comme un présent.
    - comprendre, concevoir
    - text: s'accrocher à
      labels: ["au moyen, + génitif"]
  etymology: Présent formé sur le radical λαβ- de l'aoriste, avec une nasale insérée et le suffixe -άνω.
  descendants: [syllabe, épilepsie, dilemme, astrolabe]
  related: [καταλαμβάνω, ὑπολαμβάνω, συλλαμβάνω]
- headword: ὦ
  rank: 72
  partOfSpeech: interjection
  child: Le petit mot que l'on dit pour appeler quelqu'un.
  senses:
    - text: ô (le plus souvent, ne se traduit pas)
      labels: ["+ vocatif"]
  etymology: Cri d'appel, comme le latin o. En prose attique, il accompagne d'ordinaire le vocatif, sans solennité.
  related: [σύ]
- headword: ὅδε
  rank: 73
  partOfSpeech: pronoun
  morphology: { parts: "ὅδε, ἥδε, τόδε", variants: [ὅδ’, τόδ’, τάδ’, τόνδ’] }
  child: Celui-ci, que je montre tout près de moi.
  senses:
    - celui-ci, ce… que voici
    - text: ce qui suit
      labels: ["au neutre"]
  etymology: De ὁ, ancien démonstratif, et de la particule -δε.
  related: [οὗτος, ἐκεῖνος, ὧδε]
- headword: ἔτι
  rank: 74
  partOfSpeech: adverb
  morphology: { variants: [ἔτ’] }
  child: Encore, quand ce n'est pas fini.
  senses:
    - encore, toujours
    - en outre
    - text: ne… plus
      labels: ["avec une négation"]
  etymology: Adverbe indo-européen, apparenté au latin et.
  related: [οὐκέτι, ἤδη]
- headword: ἅπας
  rank: 75
  partOfSpeech: adjective
  morphology: ἅπα_ς, ἅπα_σα, ἅπαν, ἅπαντος
  child: Tout entier, sans qu'il manque un seul morceau.
  senses:
    - text: tout entier
      quotation:
        text: πυρὶ γοῦν λάμπεται ἅπαν τὸ πρόσωπον.
        author: Aristophane
        passage: Les Grenouilles, 293
        translation: En tout cas, son visage tout entier brille de feu.
    - text: tous sans exception
      labels: ["au pluriel"]
  etymology: De πᾶς, renforcé par le préfixe ἁ-, « ensemble ».
  etymons: [πᾶς]
  related: [πᾶς, σύμπας, ὅλος]
