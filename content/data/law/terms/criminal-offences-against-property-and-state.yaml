- headword: extorsion
  domain: criminal
  minLevel: 4
  plain: Fait de forcer quelqu'un, par des coups ou la peur des coups, à donner de l'argent ou à signer.
  licence: Obtention d'un bien, d'une signature ou d'un secret par violence, menace de violences ou contrainte. La victime remet elle-même la chose, à la différence du vol.
  articles: [pen 312-1]
  contrasts: [chantage, escroquerie]
  related: [vol, racket]
- headword: chantage
  domain: criminal
  minLevel: 3
  plain: Fait de menacer quelqu'un de révéler un secret gênant pour obtenir de lui quelque chose.
  licence: Obtention d'un bien, d'un engagement ou d'un secret sous la menace de révélations ou d'imputations déshonorantes. Il importe peu que les faits soient vrais.
  articles: [pen 312-10]
  contrasts: [extorsion]
  related: [menace]
- headword: filouterie
  domain: criminal
  minLevel: 5
  plain: Fait de commander un repas ou une course de taxi en sachant qu'on ne paiera pas.
  licence: Délit de celui qui, se sachant insolvable ou résolu à ne pas payer, se fait servir un repas, du carburant, une chambre d'hôtel ou une course de taxi.
  articles: [pen 313-5]
  synonyms: [grivèlerie]
  related: [escroquerie]
- headword: manœuvres frauduleuses
  domain: criminal
  minLevel: 5
  plain: Mise en scène ou faux papiers utilisés pour rendre un mensonge crédible et obtenir de l'argent.
  licence: Agissements extérieurs qui accréditent un mensonge afin de provoquer une remise, tels une mise en scène ou l'intervention d'un tiers. Le simple mensonge n'en tient pas lieu.
  articles: [pen 313-1]
  related: [escroquerie, dol]
- headword: soustraction frauduleuse
  domain: criminal
  minLevel: 5
  plain: Geste de prendre exprès la chose d'un autre sans son accord, qui définit le vol.
  licence: Appréhension intentionnelle de la chose d'autrui contre le gré de son maître. Depuis Garçon, elle inclut l'usurpation de la possession par celui qui n'avait que la détention matérielle.
  articles: [pen 311-1]
  related: [vol]
- headword: dégradation de biens
  domain: criminal
  minLevel: 3
  plain: Fait d'abîmer exprès ce qui appartient à quelqu'un d'autre, par exemple en rayant une voiture.
  licence: Atteinte volontaire à l'intégrité matérielle de la chose d'autrui. Elle est un délit, ou une contravention si le dommage est léger, et s'aggrave en cas de moyen dangereux.
  articles: [pen 322-1]
  related: [sabotage, vandalisme]
- headword: organisation frauduleuse de l'insolvabilité
  domain: criminal
  minLevel: 6
  plain: Fait de cacher ses biens ou de s'appauvrir exprès pour ne pas payer ce qu'un juge a ordonné.
  licence: Délit du débiteur qui s'appauvrit ou dissimule ses ressources pour échapper à une condamnation pécuniaire pénale, délictuelle ou alimentaire. Les dettes contractuelles ne sont pas visées.
  articles: [pen 314-7]
  related: [action paulienne, insolvabilité]
- headword: marchand de sommeil
  domain: criminal
  minLevel: 4
  plain: Propriétaire qui loue très cher des logements sales ou dangereux à des personnes sans autre solution.
  licence: Bailleur qui exploite des personnes vulnérables ou dépendantes en les logeant dans des conditions contraires à la dignité humaine. Il encourt l'emprisonnement et la confiscation des locaux.
  articles: [pen 225-14]
  related: [logement décent]
- headword: cybercriminalité
  domain: criminal
  minLevel: 3
  plain: Ensemble des actes interdits commis avec des ordinateurs ou sur Internet, comme le piratage.
  licence: Ensemble des infractions qui ont pour cible ou pour instrument un système d'information. La Convention de Budapest de 2001 organise la coopération internationale en la matière.
  related: [hameçonnage, atteinte à un système de traitement automatisé de données]
- headword: hameçonnage
  domain: criminal
  minLevel: 3
  plain: Faux message imitant une banque ou un site connu pour voler un mot de passe ou un numéro de carte.
  licence: Fraude consistant à imiter un tiers de confiance pour soutirer en ligne des données confidentielles. Elle est poursuivie notamment comme escroquerie, usurpation d'identité ou collecte frauduleuse de données.
  synonyms: [phishing]
  related: [escroquerie, cybercriminalité]
- headword: atteinte à un système de traitement automatisé de données
  domain: criminal
  minLevel: 5
  plain: Piratage informatique, qui consiste à entrer sans droit dans un ordinateur, à le bloquer ou à modifier son contenu.
  licence: Délit d'accès ou de maintien frauduleux dans un dispositif informatique, d'entrave à son fonctionnement ou d'altération de son contenu. Ces incriminations viennent de la loi Godfrain de 1988.
  articles: [pen 323-1, pen 323-2, pen 323-3]
  related: [cybercriminalité]
- headword: criminalité organisée
  domain: criminal
  minLevel: 4
  plain: Activité de réseaux durables et structurés, comme les mafias, qui vivent de trafics.
  licence: Délinquance grave commise par des groupes structurés. Les infractions que la loi y range relèvent d'une procédure dérogatoire, avec garde à vue prolongée et techniques spéciales d'enquête.
  articles: [cpp 706-73]
  related: [bande organisée, association de malfaiteurs]
- headword: trafic de stupéfiants
  domain: criminal
  minLevel: 3
  plain: Fait de fabriquer, de transporter ou de vendre de la drogue, ce que la loi punit lourdement.
  licence: Ensemble des infractions de production, d'importation, de transport, de détention ou de cession illicites de drogues. Délits ou crimes selon le cas, elles se distinguent du simple usage.
  articles: [pen 222-34, pen 222-37]
  related: [criminalité organisée, blanchiment]
- headword: terrorisme
  domain: criminal
  minLevel: 3
  plain: Violences commises pour répandre la peur dans toute une population, comme poser une bombe.
  licence: Ensemble d'infractions liées à une entreprise, individuelle ou collective, visant à troubler gravement l'ordre public par l'intimidation ou l'effroi. Les peines sont aggravées et la procédure dérogatoire.
  articles: [pen 421-1]
  related: [attentat, apologie du terrorisme]
- headword: apologie du terrorisme
  domain: criminal
  minLevel: 4
  plain: Fait de dire publiquement du bien d'un attentat ou de ceux qui l'ont commis.
  licence: Délit consistant à présenter publiquement sous un jour favorable des attentats ou leurs auteurs. Il a été transféré en 2014 de la loi sur la presse au code pénal.
  articles: [pen 421-2-5]
  related: [terrorisme, liberté d'expression]
- headword: attentat
  domain: criminal
  minLevel: 3
  plain: Attaque violente dirigée contre un pays, ses institutions ou sa population pour des raisons politiques.
  licence: Crime politique consistant en des violences assez graves pour menacer le régime républicain ou l'unité territoriale du pays. Le langage courant nomme ainsi l'acte terroriste.
  articles: [pen 412-1]
  related: [complot, terrorisme]
- headword: complot
  domain: criminal
  minLevel: 4
  plain: Projet secret, préparé à plusieurs, pour attaquer par la force les institutions du pays.
  licence: Résolution concertée de commettre un attentat contre les institutions, concrétisée par au moins un acte matériel. Cette infraction-obstacle est punie avant tout commencement d'exécution.
  articles: [pen 412-2]
  related: [attentat, infraction politique]
- headword: trahison
  domain: criminal
  minLevel: 4
  plain: Crime d'un Français qui aide un pays étranger contre la France, par exemple en livrant des secrets.
  licence: Atteinte aux intérêts fondamentaux de la nation, au profit d'une puissance étrangère, lorsque son auteur est français ou sert dans l'armée française.
  articles: [pen 411-1]
  contrasts: [espionnage]
  related: [intelligence avec l'ennemi, infraction politique]
- headword: espionnage
  domain: criminal
  minLevel: 3
  plain: Fait, pour un étranger, de voler ou de transmettre les secrets de la France à un autre pays.
  licence: Atteinte aux intérêts fondamentaux de la nation, telle la livraison d'informations à une puissance étrangère, commise par une personne qui n'est ni française ni militaire au service de la France.
  articles: [pen 411-1]
  contrasts: [trahison]
  related: [intelligence avec l'ennemi]
- headword: intelligence avec l'ennemi
  domain: criminal
  minLevel: 5
  plain: Fait de s'entendre en secret avec un pays hostile pour l'aider à attaquer la France.
  licence: Entente avec un État ou une organisation étrangère en vue de susciter des hostilités contre la France. Le code pénal parle aujourd'hui d'intelligences avec une puissance étrangère.
  articles: [pen 411-4]
  related: [trahison, espionnage]
- headword: sabotage
  domain: criminal
  minLevel: 4
  plain: Fait de détruire ou de dérégler exprès une installation importante pour nuire au pays.
  licence: Crime consistant à détruire, détériorer ou détourner un matériel, un document ou une installation, lorsque le fait peut nuire aux intérêts fondamentaux de la nation.
  articles: [pen 411-9]
  related: [dégradation de biens, trahison]
- headword: désertion
  domain: criminal
  minLevel: 4
  plain: Fait, pour un soldat, de quitter l'armée sans autorisation ou de ne pas y revenir.
  licence: Infraction du militaire qui abandonne irrégulièrement sa formation ou ne la rejoint pas. Le code de justice militaire l'aggrave notamment à l'étranger et en temps de guerre.
  related: [infraction]
- headword: attroupement
  domain: criminal
  minLevel: 5
  plain: Foule réunie dans un lieu public, qui risque de causer du désordre et que la police peut disperser.
  licence: Rassemblement dans un lieu public, de nature à troubler l'ordre. Continuer d'y participer après les sommations de se disperser constitue un délit.
  articles: [pen 431-3, pen 431-4]
  related: [ordre public, liberté de manifestation]
- headword: corruption active
  domain: criminal
  minLevel: 5
  plain: Faute de celui qui offre ou verse un pot-de-vin pour obtenir une décision en sa faveur.
  licence: Délit de celui qui propose ou accorde un avantage à un agent pour obtenir un acte de sa fonction. Il est constitué même si l'agent a pris l'initiative.
  articles: [pen 433-1]
  contrasts: [corruption passive]
  related: [corruption]
- headword: corruption passive
  domain: criminal
  minLevel: 5
  plain: Faute de celui qui demande ou accepte un pot-de-vin en échange d'une décision liée à son poste.
  licence: Délit de l'agent qui sollicite ou agrée un avantage pour accomplir ou omettre un acte de sa fonction. Il importe peu que l'avantage soit finalement versé.
  articles: [pen 432-11]
  contrasts: [corruption active]
  related: [corruption]
- headword: trafic d'influence
  domain: criminal
  minLevel: 5
  plain: Fait de monnayer ses relations pour faire obtenir à quelqu'un une faveur de l'administration.
  licence: Délit consistant à monnayer son crédit, réel ou supposé, auprès d'une autorité publique pour en obtenir une décision favorable. L'intermédiaire ne vend pas un acte de sa propre fonction.
  articles: [pen 432-11, pen 433-2]
  related: [corruption]
- headword: prise illégale d'intérêt
  domain: criminal
  minLevel: 5
  plain: Fait, pour un élu ou un agent public, de participer à une décision où il a un avantage personnel.
  licence: Délit de l'élu ou de l'agent public personnellement intéressé, au détriment de son impartialité, à une opération qu'il surveille ou administre. Aucun enrichissement n'est exigé.
  articles: [pen 432-12]
  variants: [prise illégale d'intérêts]
  related: [conflit d'intérêts, favoritisme]
- headword: concussion
  domain: criminal
  minLevel: 6
  plain: Fait, pour un agent public, de réclamer une taxe ou une somme en sachant qu'elle n'est pas due.
  licence: Délit de l'agent public qui perçoit ou exige sciemment, à titre de droits ou d'impôts, une somme indue. L'octroi d'une exonération illégale est puni de même.
  articles: [pen 432-10]
  contrasts: [corruption passive]
  related: [détournement de fonds publics]
- headword: favoritisme
  domain: criminal
  minLevel: 5
  plain: Fait d'avantager une entreprise dans un marché public en ne respectant pas les règles de concurrence.
  licence: Délit consistant à procurer à autrui un avantage injustifié en violant les règles d'égal accès à la commande publique. Aucune contrepartie n'est requise.
  articles: [pen 432-14]
  synonyms: [octroi d'avantage injustifié]
  related: [marché public, prise illégale d'intérêt]
- headword: détournement de fonds publics
  domain: criminal
  minLevel: 4
  plain: Fait, pour un élu ou un fonctionnaire, d'utiliser l'argent de la collectivité à autre chose que prévu.
  licence: Délit de l'agent ou de l'élu qui soustrait, détruit ou écarte de leur destination des deniers ou des biens reçus en raison de ses fonctions.
  articles: [pen 432-15]
  related: [abus de confiance, concussion]
- headword: forfaiture
  domain: criminal
  minLevel: 6
  plain: Ancien nom du crime commis par un fonctionnaire qui trahit les devoirs de sa charge.
  licence: Qualification que le code de 1810 donnait à tout crime commis par un fonctionnaire dans ses fonctions. Elle a disparu du code pénal en 1994.
  related: [dépositaire de l'autorité publique]
- headword: outrage
  domain: criminal
  minLevel: 4
  plain: Insulte ou geste méprisant adressé à un policier, un juge ou un enseignant dans son travail.
  licence: Parole, geste ou écrit non public adressé à un agent public à l'occasion de sa mission, et blessant sa dignité ou le respect dû à sa fonction.
  articles: [pen 433-5]
  contrasts: [rébellion]
  related: [injure, dépositaire de l'autorité publique]
- headword: rébellion
  domain: criminal
  minLevel: 4
  plain: Fait de résister avec violence à un policier, par exemple en se débattant pendant une arrestation.
  licence: Résistance violente opposée à un agent public qui exécute la loi, un ordre de l'autorité ou une décision de justice. La simple inertie ne suffit pas.
  articles: [pen 433-6]
  contrasts: [outrage, refus d'obtempérer]
  related: [dépositaire de l'autorité publique]
- headword: usurpation de titre
  domain: criminal
  minLevel: 5
  plain: Fait de se dire médecin, avocat ou diplômé alors qu'on ne l'est pas.
  licence: Délit consistant à se prévaloir sans droit d'un diplôme officiel ou d'une qualité attachée à une profession réglementée, même sans exercer celle-ci.
  articles: [pen 433-17]
  contrasts: [usurpation d'identité]
  related: [escroquerie]
- headword: faux témoignage
  domain: criminal
  minLevel: 3
  plain: Mensonge raconté à la justice par une personne qui avait juré de dire la vérité.
  licence: Déposition mensongère faite sous serment devant une juridiction ou sur commission rogatoire. Une rétractation spontanée avant la décision mettant fin à la procédure exempte de peine.
  articles: [pen 434-13]
  contrasts: [subornation de témoin]
  related: [témoin, serment]
- headword: subornation de témoin
  domain: criminal
  minLevel: 5
  plain: Fait de payer ou de menacer quelqu'un pour qu'il mente à la justice ou se taise.
  licence: Emploi de promesses, de pressions ou d'artifices pour amener autrui à déposer faussement ou à se taire en justice. Le délit existe même sans effet.
  articles: [pen 434-15]
  contrasts: [faux témoignage]
  related: [témoin]
- headword: non-dénonciation de crime
  domain: criminal
  minLevel: 5
  plain: Fait de ne pas prévenir les autorités d'un acte très grave alors qu'on peut encore en limiter les effets.
  licence: Délit de celui qui tait aux autorités un fait criminel dont les effets peuvent encore être limités ou le renouvellement empêché. Les personnes tenues au secret professionnel y échappent.
  articles: [pen 434-1]
  related: [infraction d'omission, secret professionnel]
- headword: recel de malfaiteur
  domain: criminal
  minLevel: 5
  plain: Fait de cacher ou d'aider un criminel pour qu'il échappe à la police.
  licence: Délit consistant à fournir un refuge ou des moyens à l'auteur d'un crime ou d'un acte terroriste grave pour le soustraire aux recherches. Ses proches bénéficient d'une immunité.
  articles: [pen 434-6]
  related: [immunité familiale, complicité]
- headword: évasion
  domain: criminal
  minLevel: 2
  plain: Fait, pour un prisonnier, de s'enfuir de l'endroit où il est gardé.
  licence: Délit du détenu qui se soustrait à sa garde, même sans violence ni effraction. Ne pas rentrer d'une permission de sortir est puni de même.
  articles: [pen 434-27, pen 434-29]
  related: [détenu]
- headword: faux en écriture publique
  domain: criminal
  minLevel: 5
  plain: Trucage d'un document officiel très important, comme un acte de notaire ou un jugement.
  licence: Altération frauduleuse de la vérité dans un acte authentique ou émanant de l'autorité. Elle devient un crime lorsqu'un agent public la commet dans ses fonctions.
  articles: [pen 441-4]
  related: [faux, acte authentique]
- headword: usage de faux
  domain: criminal
  minLevel: 4
  plain: Fait de se servir d'un document en sachant qu'il est truqué, même sans l'avoir fabriqué.
  licence: Utilisation, en connaissance de cause, d'un document falsifié. Chaque utilisation constitue une infraction instantanée distincte, qui fait courir un nouveau délai de prescription.
  articles: [pen 441-1]
  related: [faux]
- headword: fausse monnaie
  domain: criminal
  minLevel: 2
  plain: Billets ou pièces fabriqués pour imiter les vrais, ce que la loi punit très sévèrement.
  licence: Pièces ou billets contrefaits ou falsifiés, imitant ceux qui ont cours légal en France ou à l'étranger. Leur fabrication fait encourir trente ans de réclusion.
  articles: [pen 442-1]
  related: [faux]
- headword: refus d'obtempérer
  domain: criminal
  minLevel: 4
  plain: Fait, pour un conducteur, de ne pas s'arrêter quand la police le lui ordonne.
  licence: Délit du conducteur qui ignore la sommation de s'arrêter d'un agent identifiable par ses insignes. Il est aggravé lorsqu'il expose autrui à un risque de mort ou d'infirmité.
  contrasts: [délit de fuite]
  related: [rébellion]
- headword: délit de fuite
  domain: criminal
  minLevel: 3
  plain: Fait, pour un conducteur, de partir sans s'arrêter après avoir causé un accident.
  licence: Infraction du conducteur qui, conscient d'avoir causé ou occasionné un accident, poursuit sa route pour tenter d'échapper à sa responsabilité civile ou pénale.
  articles: [pen 434-10]
  contrasts: [refus d'obtempérer]
  related: [non-assistance à personne en danger]
- headword: excès de vitesse
  domain: criminal
  minLevel: 2
  plain: Fait de rouler plus rapidement que la limite autorisée sur une route.
  licence: Dépassement de l'allure maximale autorisée pour un véhicule. Le plus souvent contraventionnel et assorti d'un retrait de points, il devient un délit dans les cas les plus graves.
  related: [contravention, amende forfaitaire]
- headword: conduite sous l'empire d'un état alcoolique
  domain: criminal
  minLevel: 4
  plain: Fait de prendre le volant après avoir bu plus que la limite permise.
  licence: Infraction du conducteur dont l'alcoolémie atteint le seuil légal, même sans ivresse manifeste. Elle constitue un délit à partir de 0,80 gramme par litre de sang.
  related: [infraction-obstacle, homicide routier]
- headword: écocide
  domain: criminal
  minLevel: 4
  plain: Fait de polluer exprès la nature au point de l'abîmer gravement et pour longtemps.
  licence: Pollution intentionnelle causant des atteintes graves et durables à la santé ou aux milieux naturels. Une loi de 2021 en a fait un délit du code de l'environnement.
  related: [préjudice écologique]
